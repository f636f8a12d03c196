import type { ExtrasOfSession } from '@tendnest/shared';

/** A request carries these, so that the server can refuse one from a screen that is behind. */
export function agreedIds({ items }: ExtrasOfSession): string[] {
  return items.filter(({ status }) => status === 'approved').map(({ id }) => id);
}
