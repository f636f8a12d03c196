export function init(): void {}

/** What would reach the operator as a crash report fails a test instead. */
export function captureException(error: unknown): void {
  console.error(error);
}
