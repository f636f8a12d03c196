import { confirmedSessions, type Finding } from '../record';
import type { Evidence } from './evidence';

/** A run in which little money moved proves little, however well its books agree. */
export function talliesOf({
  record,
  provider,
  sessionsWanted,
  tallies,
}: Evidence): Evidence['tallies'] {
  const tally = (items: unknown[], percent: number): { count: number; floor: number } => ({
    count: items.length,
    floor: Math.ceil((sessionsWanted * percent) / 100),
  });
  const payouts = [...provider.payoutsByPayee.values()].flat();
  return {
    sessions: { count: confirmedSessions(record), floor: sessionsWanted },
    captures: tally(
      provider.payments.filter(({ captured }) => captured > 0),
      35
    ),
    refunds: tally(
      provider.payments.filter(({ refunded }) => refunded > 0),
      3
    ),
    payouts: tally(
      payouts.filter(({ arrived }) => arrived),
      15
    ),
    ...tallies,
  };
}

export function* auditFloors(evidence: Evidence): Generator<Finding> {
  for (const [name, { count, floor }] of Object.entries(talliesOf(evidence)))
    if (count < floor) yield ['shortfalls', 1, `${name}: ${count}, not at least ${floor}`];
}
