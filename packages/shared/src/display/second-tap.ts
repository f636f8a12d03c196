/** Nobody reads something new and answers it in less time. */
export const SECOND_TAP_MS = 500;
/** How far a finger or pointer drifts during a double tap, in points. */
export const SECOND_TAP_REACH = 24;

interface Tap {
  /** Any object that stands for the control for as long as it is on screen. */
  control: object;
  x: number;
  y: number;
  at: number;
}

/**
 * Tells a deliberate tap from the second half of a double one, which would otherwise repeat an
 * action or land on whatever the first half put under the finger.
 */
export class SecondTapGuard {
  private last?: Tap;
  private readonly changedAt = new WeakMap<object, number>();

  /** The control has appeared, gone, or come to mean something else. */
  noteChange(control: object, at: number): void {
    this.changedAt.set(control, at);
  }

  /** A control that `repeats`, like a stepper, may itself be tapped in quick succession. */
  admits(tap: Tap, repeats = false): boolean {
    const { last } = this;
    const isRepeat = repeats && last?.control === tap.control;
    if (last && !isRepeat && this.isEchoOf(last, tap)) return false;
    this.last = tap;
    return true;
  }

  private isEchoOf(last: Tap, tap: Tap): boolean {
    const changes = [last, tap].map(({ control }) => this.changedAt.get(control) ?? last.at);
    return (
      Math.hypot(tap.x - last.x, tap.y - last.y) <= SECOND_TAP_REACH &&
      tap.at - Math.max(last.at, ...changes) < SECOND_TAP_MS
    );
  }
}
