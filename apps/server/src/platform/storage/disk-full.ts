/** The system's words, which Node, PostgreSQL and a failed child process all pass on. */
const NO_ROOM = /no space left on device|disk quota exceeded/i;
const POSTGRES_DISK_FULL = '53100';

export function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return NO_ROOM.test(error.message) || ('code' in error && error.code === POSTGRES_DISK_FULL);
}
