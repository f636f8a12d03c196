import { z } from 'zod';
import { ALREADY_SAVED } from './idempotency';
import type { Problem } from './problem';

/** Counts a thing's edits. A write sends back the one that was on screen. */
export const versionField = z.int().min(1).max(1_000_000);

/** The code of the 409 for a write that carries an old version. */
export const CHANGED_SINCE_SEEN = 'changed_since_seen';

function savedWith<Saved>(code: string, error: unknown): Saved {
  const refusal = error as Partial<Problem>;
  if (refusal.code !== code || !refusal.saved) throw error;
  return refusal.saved as Saved;
}

/** For a write's `catch`: what an earlier try with other details saved. Rethrows all else. */
export const savedByEarlierTry = <Saved>(error: unknown): Saved => savedWith(ALREADY_SAVED, error);

/** For a write's `catch`: the newer version that has not been seen yet. Rethrows all else. */
export const unseenVersion = <Saved>(error: unknown): Saved => savedWith(CHANGED_SINCE_SEEN, error);
