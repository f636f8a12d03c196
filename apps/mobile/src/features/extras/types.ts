import type { ExtrasOfSession } from '@tendnest/shared';

export interface ExtrasProps {
  sessionId: string;
  extras: ExtrasOfSession;
  /** A missed session can have been charged, as when a restore lost its attendance. */
  isCharged?: boolean;
}
