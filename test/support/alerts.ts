import { addPhone, confirmEmail } from '@tendnest/dev/cast';
import { calendarDayAfter, calendarDayOf, instantOn } from '@tendnest/shared';
import { newPair } from './bookings';

const ZONE = 'America/New_York';

/** That hour on the cast's clocks, some days from today. */
export function atHour(stack, hour, days = 1) {
  return instantOn(calendarDayAfter(calendarDayOf(stack.clock.now(), ZONE), days), hour * 60, ZONE);
}

/** Confirms an email and a number. `mails()` and `texts()` then give the alerts sent to them. */
export async function makeReachable(stack, member) {
  await confirmEmail(stack, member);
  const phone = await addPhone(stack, member);
  const alertsTo = (address) =>
    stack.inbox.messagesTo(address).filter(({ text }) => text.includes('/open/'));
  return Object.assign(member, {
    mails: () => alertsTo(member.email),
    subjects: () => alertsTo(member.email).map(({ subject }) => subject),
    texts: () => alertsTo(phone),
  });
}

export async function reachablePair(stack) {
  const pair = await newPair(stack);
  await Promise.all([pair.client, pair.caregiver].map((member) => makeReachable(stack, member)));
  return pair;
}
