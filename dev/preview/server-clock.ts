import { PREVIEW_PATH } from './protocol';

/** Gives a function that says how far the stack's clock is ahead of this computer's. */
export function followServerClock(): Promise<() => number> {
  let offsetMs = 0;
  return new Promise((resolve) => {
    new EventSource(`${PREVIEW_PATH}control/clock`).onmessage = ({ data }) => {
      offsetMs = Number(data);
      resolve(() => offsetMs);
    };
  });
}
