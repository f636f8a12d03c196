import { Refusal } from '../http/refusal';
import { FairQueue } from './fair-queue';

export function passwordsBusy(): Refusal {
  return Refusal.unavailable(
    'sign_in_busy',
    'A lot of people are signing in just now. Please try again in a minute.'
  );
}

/** For every Argon2 hash. Each occupies one of the process's four I/O threads, which files need too. */
export const slowHashes = new FairQueue({
  running: 1,
  runningEach: 1,
  waiting: 500,
  refusal: passwordsBusy,
});
