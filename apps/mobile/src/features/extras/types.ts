import type { ExtrasOfSession } from '@tendnest/shared';

export interface ExtrasProps {
  sessionId: string;
  extras: ExtrasOfSession;
}
