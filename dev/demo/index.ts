import { DAY_MS, notificationRoutes, shifted } from '@tendnest/shared';
import { confirmEmail, newOperator } from '../cast';
import type { Stack } from '../stack';
import { answerAboutFamilies, fillCareSheets, reportOnVisits } from './after-care';
import { enrolCaregivers } from './caregivers';
import { submitOverLastDay, type Submission } from './claims';
import { leaveUnsettled, settleSomeVisits } from './extras';
import { settleFamilies } from './families';
import { playRound, reviewVisits } from './history';
import { nth } from '../dice';
import { MEMBER_LOGINS, OPERATOR_LOGIN } from './logins';
import { liveLastHour } from './last-hour';
import { proposeChanges } from './proposals';
import { arrangeRequests, arrangeTerms } from './requests';
import { arrangeComingWeek, arrangeConsole } from './today';

export { MEMBER_LOGINS, OPERATOR_LOGIN };

const EARLIER_ROUNDS = 8;
const DAYS_BETWEEN_ROUNDS = 9;

const daysAgo = (days: number): Date => shifted(new Date(), -days * DAY_MS);

/** Where the stack's clock must stand for `buildTown`. */
export function townFounding(): Date {
  return daysAgo((EARLIER_ROUNDS + 1) * DAYS_BETWEEN_ROUNDS);
}

/** Lives the demo town's history through the API, moving the clock up to the present. */
export async function buildTown(stack: Stack, progress: (step: string) => void): Promise<void> {
  progress('caregivers and families sign up');
  const operator = await newOperator(stack, { email: OPERATOR_LOGIN.email });
  const undecided: Submission[] = [];
  const caregivers = await enrolCaregivers(stack, operator, undecided);
  const families = await settleFamilies(stack);
  await fillCareSheets(families);
  const testLogins = [...families, ...caregivers].filter((member) =>
    MEMBER_LOGINS.some(({ email }) => email === member.email)
  );
  for (const member of testLogins) await confirmEmail(stack, member);

  progress('ten weeks of care are booked, paid and reviewed');
  for (let round = EARLIER_ROUNDS; round > 0; round -= 1) {
    await stack.travelTo(daysAgo(round * DAYS_BETWEEN_ROUNDS));
    const visits = await playRound(stack, families, caregivers, round);
    await reviewVisits(visits, round);
    await answerAboutFamilies(visits, round);
    await settleSomeVisits(visits, round);
  }
  await stack.travelTo(daysAgo(2));
  const latest = await playRound(stack, families, caregivers, 0);
  await reportOnVisits(latest);
  // The first is left for a test login to review and settle up, and the last is disputed.
  await reviewVisits(latest.slice(1, -1), 0);
  await leaveUnsettled(nth(latest, 0));
  await arrangeConsole(operator, nth(latest, latest.length - 1));
  await submitOverLastDay(stack, undecided);
  await liveLastHour(stack, families, caregivers);

  await stack.travelTo(new Date());
  for (const member of testLogins) await member.call(notificationRoutes.markAllRead);
  await arrangeComingWeek(stack, families, caregivers);
  await arrangeRequests(stack, families, caregivers);
  await arrangeTerms(stack, families, caregivers);
  await proposeChanges(families, caregivers);
  await stack.settle();
}
