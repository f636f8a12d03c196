import {
  answerDispute,
  applyTo,
  bookSession,
  invite,
  newAd,
  openDispute,
  postJob,
  report,
  sendMessage,
  type Operator,
} from '../cast';
import type { Stack } from '../stack';
import type { TownCaregiver } from './caregivers';
import type { TownFamily } from './families';
import type { Visit } from './history';
import { named } from './named';
import { adPicture } from './pictures';
import { arrangeReach } from './reach';
import { usualJob } from './usual-jobs';

/** Gives each test login something to do: sessions ahead, applicants, invitations and a chat. */
export async function arrangeComingWeek(
  stack: Stack,
  families: TownFamily[],
  caregivers: TownCaregiver[]
): Promise<void> {
  const dana = named(families, 'Dana');
  const maya = named(caregivers, 'Maya');
  await bookSession(dana, maya, usualJob(stack, 'babysitter', 1));
  await sendMessage(
    dana,
    maya,
    'Hi Maya, we are all set for tomorrow. Juniper has already chosen the stories.'
  );
  await sendMessage(maya, dana, 'Lovely! Shall I bring the paints again?');
  await sendMessage(dana, maya, 'Yes please. The side door will be open.');
  await sendMessage(maya, dana, 'See you at six.');

  const weekly = (...weekdays: number[]): { recurrence: { weekdays: number[] } } => ({
    recurrence: { weekdays },
  });
  const grace = named(caregivers, 'Grace');
  await bookSession(named(families, 'Meredith'), grace, {
    ...usualJob(stack, 'nanny', 2),
    ...weekly(1, 3, 5),
    title: 'Nanny, three days a week',
    rate: grace.rate,
  });
  const rosalind = named(caregivers, 'Rosalind');
  await bookSession(named(families, 'Victor'), rosalind, {
    ...usualJob(stack, 'elder', 2),
    ...weekly(2, 4),
    rate: rosalind.rate,
  });

  const concert = await postJob(dana, {
    ...usualJob(stack, 'babysitter', 6),
    title: 'Sitter for a concert night',
    rate: '22.00',
  });
  await applyTo(
    named(caregivers, 'Lucía'),
    concert,
    'I live ten minutes away, and can do the stories in Spanish if they like.'
  );
  await applyTo(
    named(caregivers, 'Theo'),
    concert,
    'I am free that evening and can stay later if the encore runs on.'
  );

  for (const [turn, family] of families.slice(3).entries()) {
    const job = await postJob(family, {
      ...usualJob(stack, family.need, 3 + turn),
      rate: (21 + (turn % 5)).toFixed(2),
    });
    if (turn === 0) await invite(family, job, maya, 'We would love to have you back.');
  }
  await arrangeReach(stack, families, caregivers);
}

/** Gives the operator a dispute and a report to decide, and the app its ads. */
export async function arrangeConsole(
  operator: Operator,
  { family, caregiver, session }: Visit
): Promise<void> {
  await openDispute(family, session, {
    account: 'My mother says that she was alone from one o’clock, and we booked until two.',
  });
  await answerDispute(
    caregiver,
    session,
    'She fell asleep after lunch. I was in the kitchen until two.'
  );
  await report(family, 'profile', caregiver.id, {
    reason: 'other',
    details: 'The profile mentions a car, but our carer came by bus and could not do the errands.',
  });
  await newAd(operator, {
    picture: await adPicture('First aid for parents', 'One Saturday. Skills for life.', '#b4432f'),
  });
  await newAd(operator, {
    title: 'Swimming lessons from six months old',
    link: 'https://swim.example/lessons',
    picture: await adPicture('Little Otters', 'Warm water, small classes.', '#1d5fb8'),
  });
}
