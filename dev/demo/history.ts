import { HOUR_MS, type SessionDetail } from '@tendnest/shared';
import pMap from 'p-map';
import { bookSession, checkIn, checkOut, replyToReview, reviewSession } from '../cast';
import type { Stack } from '../stack';
import type { TownCaregiver } from './caregivers';
import type { TownFamily } from './families';
import { nth } from '../dice';
import { opinionOf } from './opinions';
import { usualJob } from './usual-jobs';

export interface Visit {
  family: TownFamily;
  caregiver: TownCaregiver;
  session: SessionDetail;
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
    async ({ family, caregiver }) => {
      const job = { ...usualJob(stack, family.need, 1), rate: caregiver.rate };
      return { family, caregiver, session: await bookSession(family, caregiver, job) };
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
  await stack.advance(HOUR_MS);
  return visits;
}

export async function reviewVisits(visits: Visit[], round: number): Promise<void> {
  for (const [seat, { family, caregiver, session }] of visits.entries()) {
    const turn = round * 13 + seat;
    const review = await reviewSession(
      family,
      session,
      opinionOf(caregiver.displayName, family.need, turn)
    );
    if (turn % 6 === 0) {
      await replyToReview(
        caregiver,
        review,
        'Thank you for taking the time to write. I hope to see you all again soon.'
      );
    }
  }
}
