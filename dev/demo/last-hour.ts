import {
  calendarDayAfter,
  calendarDayOf,
  cardRoutes,
  MINUTE_MS,
  shifted,
  type SessionDetail,
} from '@tendnest/shared';
import * as cast from '../cast';
import { nth } from '../dice';
import type { Stack } from '../stack';
import type { TownCaregiver } from './caregivers';
import type { TownFamily } from './families';
import { OPERATOR_LOGIN } from './logins';
import { named } from './named';
import { TOWN_ZONE, usualJob } from './usual-jobs';

const minutesAgo = (minutes: number): Date => shifted(new Date(), -minutes * MINUTE_MS);

/** Gives Today a live, a missed and an unsecured session, which the operator has followed up. */
export async function liveLastHour(
  stack: Stack,
  families: TownFamily[],
  caregivers: TownCaregiver[]
): Promise<void> {
  const [aisha, raj] = [named(families, 'Aisha'), named(families, 'Raj')];
  const suiting = ({ need }: TownFamily): TownCaregiver[] =>
    caregivers.filter(({ trade }) => trade === need);
  const [present, absent] = [nth(suiting(aisha), 7), nth(suiting(raj), 8)];
  const start = minutesAgo(55);
  const book = (
    family: TownFamily,
    caregiver: TownCaregiver,
    recurrence?: cast.JobDetails['recurrence']
  ): Promise<SessionDetail> => {
    const job = { ...usualJob(stack, family.need, 0), start, durationMin: 240, recurrence };
    return cast.bookSession(family, caregiver, { ...job, rate: caregiver.rate });
  };

  await stack.travelTo(minutesAgo(65));
  const today = calendarDayOf(start, TOWN_ZONE);
  const until = calendarDayAfter(today, 2);
  const weekdays = [today, until].map((day) => new Date(day).getUTCDay());
  const live = await book(aisha, present, { weekdays, until });
  await book(raj, absent);
  // Her second session is held when the first begins, and by then on this card.
  await aisha.call(cardRoutes.makeDefault, { params: await cast.addCard(aisha, 'declines') });
  await stack.travelTo(start);
  await cast.checkIn(present, live);

  await stack.travelTo(minutesAgo(15));
  const operator = await cast.signInOperator(stack, OPERATOR_LOGIN.email);
  await cast.keepNote(operator, absent, 'A first missed session. Asked what happened.');
  const question = "You haven't checked in for today's session. Is everything all right?";
  const letter = await cast.writeToMember(operator, absent, question);
  await stack.travelTo(minutesAgo(5));
  await cast.replyToSupport(absent, letter, 'I am so sorry. My car broke down on the way there.');
}
