import {
  amountForMinutes,
  DAY_MS,
  durationText,
  MINUTE_MS,
  MOST_EXTRA_MINUTES,
  MOST_EXTRAS,
  SETTLE_UP_DAYS,
  SETTLE_UP_MS,
  shifted,
  type AccountStage,
  type ExtraKind,
  type extraRoutes,
  type ExtrasPhase,
  type MemberSide,
  type RouteInput,
} from '@tendnest/shared';
import type { CareSession } from '#modules/bookings';
import { accountOf, sumOf, type ChargeFacts, type PriceItem } from '#modules/payments';
import { Refusal } from '#platform';
import type { Extra } from './extra.entity';

const SMALLEST_ALLOWANCE = 10_000;
const LATE_FROM_MINUTES = 5;
const REMIND_AFTER_MS = 2 * DAY_MS;

export type ExtraRequest = RouteInput<typeof extraRoutes.ask>['body'];

const ONLY_BY: Partial<Record<ExtraKind, [MemberSide, string]>> = {
  tip: ['client', 'Only the family can add a tip'],
  expense: ['caregiver', 'Only the caregiver can add an expense'],
};

const OPEN_IN: Record<ExtraKind, ExtrasPhase[]> = {
  time: ['during', 'after'],
  expense: ['during', 'after'],
  tip: ['after'],
  care: ['missed'],
};

export const isPending = ({ status }: Extra): boolean => status === 'pending';
const isAgreed = ({ status }: Extra): boolean => status === 'approved';
const stands = (extra: Extra): boolean => isPending(extra) || isAgreed(extra);
const minutesIn = (extras: Extra[]): number =>
  extras.reduce((sum, { minutes }) => sum + (minutes ?? 0), 0);

export function openUntil({ status, closedAt }: CareSession): Date | null {
  return closedAt && status !== 'cancelled' ? shifted(closedAt, SETTLE_UP_MS) : null;
}

export function phaseOf(session: CareSession, now: Date): ExtrasPhase {
  // Until the start, a check-in can still be undone.
  if (session.status === 'in_progress') return now >= session.startsAt ? 'during' : 'closed';
  const until = openUntil(session);
  if (!until || now >= until) return 'closed';
  return session.status === 'completed' ? 'after' : 'missed';
}

export function assertOpen(session: CareSession, kind: ExtraKind, now: Date): void {
  if (OPEN_IN[kind].includes(phaseOf(session, now))) return;
  const until = openUntil(session);
  if (until && now >= until) {
    throw Refusal.conflict(
      'settling_closed',
      `A session can only be settled up for ${SETTLE_UP_DAYS} days.`
    );
  }
  const why = {
    care: 'Only a session that ended with no check-in needs confirming.',
    tip: 'You can add a tip once the session is completed.',
    time: 'Time can only be added to care that has taken place or is under way.',
    expense: 'An expense can only be added to care that has taken place or is under way.',
  };
  throw Refusal.conflict('not_open_for_extras', why[kind]);
}

export function assertMayAsk(side: MemberSide, kind: ExtraKind, earlier: Extra[]): void {
  const only = ONLY_BY[kind];
  if (only && only[0] !== side) throw Refusal.invalid({ kind: only[1] });
  if (earlier.filter(({ askedBy }) => askedBy === side).length >= MOST_EXTRAS) {
    throw Refusal.conflict('too_many_extras', `You can add ${MOST_EXTRAS} extras to a session.`);
  }
}

/** What tips and expenses can still come to. They bear no fee, so wages must not pass as them. */
export function allowanceOf(session: CareSession, extras: Extra[]): number {
  const used = extras.filter((extra) => stands(extra) && ['tip', 'expense'].includes(extra.kind));
  return Math.max(session.amount, SMALLEST_ALLOWANCE) - sumOf(used);
}

/** Refuses what would take the session past its limits. */
export function priceOf(
  { kind, minutes = 0, amount = 0 }: ExtraRequest,
  { session, extras }: { session: CareSession; extras: Extra[] },
  write: (cents: number) => string
): Pick<Extra, 'amount' | 'minutes'> {
  if (kind === 'care') return { amount: session.amount, minutes: null };
  if (kind === 'time') {
    if (minutesIn(extras.filter(stands)) + minutes > MOST_EXTRA_MINUTES) {
      const most = durationText(MOST_EXTRA_MINUTES);
      throw Refusal.invalid({ minutes: `A session can have up to ${most} of extra time` });
    }
    return { amount: Math.max(1, amountForMinutes(session.rate, minutes)), minutes };
  }
  const left = allowanceOf(session, extras);
  if (amount <= left) return { amount, minutes: null };
  const cap = allowanceOf(session, []);
  const rest = left < cap ? `, and ${write(left)} of that is left` : '';
  const instead =
    left > 0
      ? `Ask for ${write(left)} here, and message the family about repaying the rest.`
      : 'Message the family about repaying this one.';
  const limit = `Tips and expenses for this session can come to ${write(cap)}${rest}.`;
  throw Refusal.conflict('over_allowance', kind === 'expense' ? `${limit} ${instead}` : limit);
}

function latenessOf({ checkOutAt, endsAt }: CareSession): number {
  const minutes = Math.floor(((checkOutAt ?? endsAt).getTime() - endsAt.getTime()) / MINUTE_MS);
  return minutes < LATE_FROM_MINUTES ? 0 : Math.min(minutes, MOST_EXTRA_MINUTES);
}

function followsCheckOut({ checkOutAt }: CareSession, { createdAt }: Extra): boolean {
  return checkOutAt !== null && createdAt >= checkOutAt;
}

/** Time that is agreed during a session moves its end, and time that is agreed later does not. */
function hasTimePastItsEnd(session: CareSession, extras: Extra[], [care]: ChargeFacts[]): boolean {
  const paidFor = (care?.items[0]?.minutes ?? 0) + minutesIn(extras.filter(isAgreed));
  return shifted(session.startsAt, paidFor * MINUTE_MS) > session.endsAt;
}

export function lateMinutesOf(
  session: CareSession,
  extras: Extra[],
  charges: ChargeFacts[]
): number {
  const isBroughtUp = extras.some(
    (extra) =>
      extra.kind === 'time' &&
      (isPending(extra) || (followsCheckOut(session, extra) && extra.status !== 'withdrawn'))
  );
  return isBroughtUp || hasTimePastItsEnd(session, extras, charges) ? 0 : latenessOf(session);
}

/**
 * What has been agreed that these requests may repeat by accident. Where the sender does not say
 * what they have seen, that is only the same minutes for a late check-out.
 */
export function repeatedBy(
  requests: ExtraRequest[],
  { session, extras }: { session: CareSession; extras: Extra[] },
  seenAgreed?: string[]
): Extra[] {
  const isUnseen = (extra: Extra, { minutes }: ExtraRequest): boolean =>
    seenAgreed
      ? !seenAgreed.includes(extra.id)
      : extra.minutes === minutes && latenessOf(session) > 0 && followsCheckOut(session, extra);
  return extras
    .filter(isAgreed)
    .filter((extra) => requests.some((each) => each.kind === extra.kind && isUnseen(extra, each)));
}

/** A request made late in the week is reminded of halfway to its end. */
export function timersOf(session: CareSession, now: Date): Pick<Extra, 'remindAt' | 'lapsesAt'> {
  const lapsesAt = openUntil(session);
  if (!lapsesAt) return { remindAt: null, lapsesAt };
  const wait = Math.min(REMIND_AFTER_MS, (lapsesAt.getTime() - now.getTime()) / 2);
  return { remindAt: shifted(now, wait), lapsesAt };
}

export function itemOf({ kind, amount, minutes }: Extra, hourlyRate: number): PriceItem {
  return minutes
    ? { kind, amount, bearsFee: true, minutes, hourlyRate }
    : { kind, amount, bearsFee: false };
}

/** Null until it is charged. Care that is confirmed afterwards is paid by the session's own charge. */
export function paymentStageOf(extra: Extra, charges: ChargeFacts[]): AccountStage | null {
  const position = extra.kind === 'care' && isAgreed(extra) ? 0 : extra.chargePosition;
  const charge = position === null ? undefined : charges[position];
  return charge ? accountOf([charge]).stage : null;
}
