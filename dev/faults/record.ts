export type Counter =
  | 'centsAdrift'
  | 'doubleCharges'
  | 'strandedHolds'
  | 'doubleBookings'
  | 'acknowledgedLost'
  | 'wrongOutcomes'
  | 'liveEventsLost'
  | 'serverErrors'
  | 'serverCrashes'
  | 'deadlockRetries'
  | 'shortfalls';
export type Finding = [counter: Counter, size: number, subject: string];

export interface SessionTerms {
  id: string;
  bookingId: string;
  /** The provider's reference for a hold that was placed before the session existed. */
  heldAs?: string;
  /** A story that moves or reprices the session changes these. */
  start: number;
  end: number;
  rate: number;
}

/** One session as its people lived it. Nothing here is read from the database. */
export interface SessionRecord extends SessionTerms {
  clientId: string;
  caregiverId: string;
  bookedAt: number;
  /** The client saw its booking confirmed. */
  confirmed?: boolean;
  checkIn?: { at: number; accepted: boolean };
  /** Its client had it moved with under 24 hours' notice. */
  movedLate?: boolean;
  /** A cancellation of this very session was acknowledged. */
  cancelled?: boolean;
  dispute?: { id: string; outcome?: 'client' | 'caregiver' | 'split'; returned?: number };
  refunds: { at: number; amount: number }[];
  /** The end, once extra time was agreed during the care. */
  stayedUntil?: number;
  /** Further charges that both sides agreed to, in order, each a payment of its own. */
  extras: { amount: number; bearsFee: boolean }[];
}

/** An acknowledged act that cancels whichever of its sessions are booked and unstarted by then. */
export interface Ending {
  at: number;
  by: 'client' | 'caregiver' | 'suspension';
  /** What all its sessions have in common. */
  of: Partial<Pick<SessionRecord, 'id' | 'clientId' | 'caregiverId'>>;
  /** It also takes the booking's later sessions. */
  andLater?: boolean;
}

/** A stretch of time in which a payee's payouts may go only to one account, or else to none. */
interface PayoutRule {
  payeeId: string;
  from: number;
  until: number;
  last4: string | null;
}

/** What people did and were told, as data alone, so that it can be saved and audited again. */
export class StoryRecord {
  readonly sessions = new Map<string, SessionRecord>();
  readonly endings: Ending[] = [];
  readonly payoutRules: PayoutRule[] = [];
  readonly deletedIds = new Set<string>();
  /** What a story saw go wrong for itself. */
  readonly findings: Finding[] = [];
}

export function confirmedSessions({ sessions }: StoryRecord): number {
  return [...sessions.values()].filter(({ confirmed }) => confirmed).length;
}
