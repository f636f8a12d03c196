import { applicationRoutes, bookingRequestRoutes, jobRoutes } from '@tendnest/shared';
import { applyTo, jobBody, postJob, requestBooking } from '../cast';
import type { Stack } from '../stack';
import type { TownCaregiver } from './caregivers';
import type { TownFamily } from './families';
import { named } from './named';
import { usualJob } from './usual-jobs';

const WORKING_DAYS = [1, 2, 3, 4, 5];

/** Gives Maya a request that is a dash from her next session, and Dana two answers to hers. */
export async function arrangeRequests(
  stack: Stack,
  families: TownFamily[],
  caregivers: TownCaregiver[]
): Promise<void> {
  const evening = usualJob(stack, 'babysitter', 1);
  await requestBooking(named(families, 'Leah'), named(caregivers, 'Maya'), {
    ...evening,
    start: String(evening.start).replace('18:00', '15:00'),
    title: 'An afternoon at the park',
    description: 'The swings, a snack and home by five.',
    rate: '24.00',
  });

  const dana = named(families, 'Dana');
  const [lucia, theo] = [named(caregivers, 'Lucía'), named(caregivers, 'Theo')];
  await lucia.call(bookingRequestRoutes.counter, {
    params: await requestBooking(dana, lucia, usualJob(stack, 'babysitter', 9)),
    body: { rate: '26.00', note: 'I can, but I would need a taxi home at that hour.' },
  });
  await theo.call(bookingRequestRoutes.decline, {
    params: await requestBooking(dana, theo, usualJob(stack, 'babysitter', 11)),
    body: { note: 'Sorry, I have an exam the next morning.' },
  });
}

/** Gives Dana applicants to compare for a job that she has edited, and the town a dog to walk twice a day. */
export async function arrangeTerms(
  stack: Stack,
  families: TownFamily[],
  caregivers: TownCaregiver[]
): Promise<void> {
  const dana = named(families, 'Dana');
  const nanny = {
    ...usualJob(stack, 'nanny', 14),
    title: 'Nanny, with a short Friday',
    rate: '22.00',
  };
  const job = await postJob(dana, { ...nanny, recurrence: { weekdays: WORKING_DAYS } });
  const [grace, ...others] = caregivers.filter(({ trade }) => trade === 'nanny').slice(0, 3);
  if (grace) await applyTo(grace, job, 'I am free on Tuesdays and Thursdays.');
  const visits = WORKING_DAYS.map((weekday) => ({
    weekday,
    startMin: 9 * 60,
    endMin: (weekday === 5 ? 12 : 15) * 60,
  }));
  const body = jobBody(dana, { ...nanny, durationMin: undefined, recurrence: { visits } });
  await dana.call(jobRoutes.edit, { params: job, body });
  for (const other of others) {
    const application = { note: 'I could start on your first day.', rate: other.rate };
    await other.call(applicationRoutes.apply, { params: job, body: application });
  }

  const walks = WORKING_DAYS.flatMap((weekday) =>
    [8 * 60, 18 * 60].map((startMin) => ({ weekday, startMin, endMin: startMin + 30 }))
  );
  await postJob(named(families, 'Ben'), {
    ...usualJob(stack, 'pet', 7),
    title: 'Morning and evening walks',
    durationMin: undefined,
    recurrence: { visits: walks },
  });
}
