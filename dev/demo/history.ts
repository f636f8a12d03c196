import { HOUR_MS, type SessionDetail } from '@tendnest/shared';
import pMap from 'p-map';
import { bookSession, checkIn, checkOut, replyToReview, reviewSession } from '../cast';
import type { Stack } from '../stack';
import type { TownCaregiver } from './caregivers';
import type { TownFamily } from './families';
import { nth } from '../dice';
import { askAfterVisits } from './first-questions';
import { opinionOf } from './opinions';
import { usualJob } from './usual-jobs';

export interface Visit {
  family: TownFamily;
  caregiver: TownCaregiver;
  session: SessionDetail;
  /** Its number among the town's visits for this type of care. */
  turn: number;
}

/** Each family's caregiver in one round. The first two of a trade get most of its work. */
function pairUp(
  families: TownFamily[],
  caregivers: TownCaregiver[],
  round: number
): Omit<Visit, 'session'>[] {
  return families.map((family) => {
    const neighbours = families.filter(({ need }) => need === family.need);
    const seat = (neighbours.indexOf(family) + round) % neighbours.length;
    const regulars = neighbours.length > 3 ? 2 : 1;
    const rank = seat < regulars ? seat : regulars + ((seat + round * 3) % 8);
    return {
      family,
      turn: round * neighbours.length + neighbours.indexOf(family),
      caregiver: nth(
        caregivers.filter(({ trade }) => trade === family.need),
        rank
      ),
    };
  });
}

/** Every family books care for tomorrow; the clock then moves through it, up to the captures. */
export async function playRound(
  stack: Stack,
  families: TownFamily[],
  caregivers: TownCaregiver[],
  round: number
): Promise<Visit[]> {
  const visits = await pMap(
    pairUp(families, caregivers, round),
    async ({ family, caregiver, turn }) => {
      const job = { ...usualJob(stack, family.need, 1), rate: caregiver.rate };
      return { family, caregiver, turn, session: await bookSession(family, caregiver, job) };
    },
    { concurrency: 3 }
  );
  const steps = visits.flatMap(({ caregiver, session }) => [
    { at: session.start, take: () => checkIn(caregiver, session) },
    { at: session.end, take: () => checkOut(caregiver, session) },
  ]);
  for (const { at, take } of steps.sort((a, b) => a.at.localeCompare(b.at))) {
    await stack.travelTo(at);
    await take();
  }
  await askAfterVisits(stack, visits, round);
  await stack.advance(HOUR_MS);
  return visits;
}

const REPLIES = [
  'Thank you for taking the time to write. I hope to see you all again soon.',
  'The pleasure was mine.',
  'Thank you, that is useful to know for next time.',
  'What a nice thing to read at the end of the week.',
  'Your notes made it easy. Thank you for having me.',
  'Please say hello from me!',
  'I appreciate it, and would gladly come back.',
  'Thanks for trusting me with your home.',
  'It was a good visit for me too.',
];

export async function reviewVisits(visits: Visit[], round: number): Promise<void> {
  for (const [seat, { family, caregiver, session, turn }] of visits.entries()) {
    const opinion = opinionOf(caregiver.displayName, family.need, turn);
    const review = await reviewSession(family, session, opinion);
    if (seat === round) await replyToReview(caregiver, review, nth(REPLIES, round));
  }
}
