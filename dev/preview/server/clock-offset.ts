import type { MovableClock } from '../../clock';

/**
 * How far a phone's clock should be ahead of this computer's. Animations need a clock that runs,
 * so where the stack's stands still, the phone's runs on from each setting.
 */
export function clockOffset(clock: MovableClock): () => number {
  let reading = NaN;
  let offsetMs = 0;
  return () => {
    const now = clock.now().getTime();
    if (now !== reading) offsetMs = now - Date.now();
    reading = now;
    return offsetMs;
  };
}
