import { HOUR_MS, MINUTE_MS } from '@tendnest/shared';
import type { Ending, Finding, SessionRecord } from '../record';
import type { Evidence, Payment } from './evidence';

export const wasRefused = ({ status, page }: Payment): boolean => status === 'failed' || !!page;

function covers(
  record: Evidence['record'],
  { of, andLater }: Ending,
  session: SessionRecord
): boolean {
  const named = andLater && of.id ? record.sessions.get(of.id) : undefined;
  if (named) return session.bookingId === named.bookingId && session.start >= named.start;
  return Object.entries(of).every(([field, id]) => session[field as keyof typeof of] === id);
}

/** The stored reason only picks the winner among endings that raced in the same instant. */
export function endingOf({ record, stored }: Evidence, session: SessionRecord): Ending | undefined {
  const endings = record.endings.filter(
    (ending) =>
      ending.at >= session.bookedAt && ending.at <= session.end && covers(record, ending, session)
  );
  const earliest = Math.min(...endings.map(({ at }) => at));
  const racing = endings.filter(({ at }) => at === earliest);
  return racing.find(({ by }) => by === stored.sessions.get(session.id)?.cancelReason) ?? racing[0];
}

/** The server may cancel a session by itself only after a bank has refused its booking a hold. */
function wentUnsecured({ record, stored, provider }: Evidence, session: SessionRecord): boolean {
  if (stored.sessions.get(session.id)?.cancelReason !== 'unsecured') return false;
  return provider.payments.some(
    (payment) =>
      wasRefused(payment) &&
      record.sessions.get(payment.reference ?? '')?.bookingId === session.bookingId
  );
}

/** The money rules, written apart from the code that charges. */
export function rightfulPrice(evidence: Evidence, session: SessionRecord): number {
  const { start, end, rate, checkIn } = session;
  const priceFrom = (from: number): number => Math.round((rate * (end - from)) / HOUR_MS);
  const missedAt = start + 30 * MINUTE_MS;
  if (checkIn?.accepted) return priceFrom(checkIn.at < missedAt ? start : checkIn.at);
  // A booking that was never paid for has gone, so no later ending can cost anything.
  if (!session.confirmed && !evidence.stored.sessions.has(session.id)) return 0;
  const ending = endingOf(evidence, session);
  if (ending?.by !== 'client' || wentUnsecured(evidence, session)) return 0;
  const isLate = (session.movedLate || ending.at >= start - 24 * HOUR_MS) && ending.at < missedAt;
  return isLate ? Math.round(priceFrom(start) / 2) : 0;
}

function rightfulStatuses(evidence: Evidence, session: SessionRecord): string[] {
  if (session.checkIn?.accepted) return ['completed'];
  if (wentUnsecured(evidence, session)) return ['cancelled'];
  const ending = endingOf(evidence, session);
  if (!ending) return ['missed'];
  return ending.at < session.end ? ['cancelled'] : ['cancelled', 'missed'];
}

function* auditOutcome(evidence: Evidence, session: SessionRecord): Generator<Finding> {
  const { id, checkIn, dispute } = session;
  const stored = evidence.stored.sessions.get(id);
  if (!stored) {
    if (session.confirmed) yield ['acknowledgedLost', 1, `booking of session ${id}`];
    return;
  }
  const wrong = (isWrong: unknown, what: string): Finding => [
    'wrongOutcomes',
    isWrong ? 1 : 0,
    `session ${id} ${what}`,
  ];
  yield wrong(
    stored.caregiverId !== session.caregiverId ||
      Number(stored.startsAt) !== session.start ||
      Number(stored.endsAt) !== (session.stayedUntil ?? session.end),
    'is not the one that was booked'
  );
  const statuses = rightfulStatuses(evidence, session);
  yield wrong(
    !statuses.includes(stored.status),
    `is ${stored.status} (${stored.cancelReason}), not ${statuses.join(' or ')}`
  );
  const endedAt = endingOf(evidence, session)?.at ?? Infinity;
  const wentOn = session.cancelled
    ? stored.status !== 'cancelled'
    : checkIn?.accepted && endedAt < checkIn.at;
  if (wentOn) yield ['acknowledgedLost', 1, `cancellation of session ${id}`];
  if (checkIn && !checkIn.accepted && !wentUnsecured(evidence, session))
    yield wrong(checkIn.at < Math.min(session.end, endedAt), 'refused a check-in for no reason');
  if (dispute && stored.disputeId !== dispute.id)
    yield ['acknowledgedLost', 1, `dispute of session ${id}`];
  yield wrong(
    stored.disputeOutcome !== (dispute?.outcome ?? null),
    `has its dispute as ${stored.disputeOutcome}, not ${dispute?.outcome}`
  );
}

export function* auditOutcomes(evidence: Evidence): Generator<Finding> {
  const { record, stored } = evidence;
  for (const session of record.sessions.values()) yield* auditOutcome(evidence, session);
  for (const id of stored.sessions.keys())
    if (!record.sessions.has(id)) yield ['wrongOutcomes', 1, `nobody booked session ${id}`];
  for (const clash of stored.clashes) yield ['doubleBookings', 1, clash];
}
