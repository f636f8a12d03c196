import type { Sandbox } from '../../sandbox';
import type { StoryRecord } from '../record';

export type Payment = Pick<
  ReturnType<Sandbox['paymentsOf']>[number],
  | 'id'
  | 'reference'
  | 'status'
  | 'createdAt'
  | 'lapsesAt'
  | 'page'
  | 'captured'
  | 'refunded'
  | 'chargedBack'
>;
export type Payout = Pick<
  ReturnType<Sandbox['payoutsOf']>[number],
  'id' | 'amount' | 'arrived' | 'createdAt' | 'recipient'
>;

interface StoredSession {
  status: string;
  cancelReason: string | null;
  caregiverId: string;
  startsAt: Date;
  endsAt: Date;
  disputeId: string | null;
  disputeOutcome: string | null;
}

export interface Outage {
  of: 'database' | 'storage';
  /** Real time, as in the servers' log. */
  from: number;
  until: number;
}

/** All that the audit reads. `stored` is what is on trial, so no expected figure comes from it. */
export interface Evidence {
  record: StoryRecord;
  provider: { payments: Payment[]; payoutsByPayee: Map<string, Payout[]> };
  stored: {
    sessions: Map<string, StoredSession>;
    /** Totals by session. */
    charges: Map<string, { collected: number; fee: number; wasOwed: boolean }>;
    payees: Map<string, { paidOut: number; balance: number }>;
    clashes: string[];
  };
  mailByClient: Map<string, string>;
  log: string;
  outages: Outage[];
  /** What the run set out to do, and how often it did each of the things that it counts itself. */
  sessionsWanted: number;
  tallies: Record<string, { count: number; floor: number }>;
}
