import {
  DAY_MS,
  moneyOperatorRoutes,
  transferOperatorRoutes,
  type MoneyConcernKind,
  type RouteReply,
} from '@tendnest/shared';
import pMap from 'p-map';
import { closeDoubtfulPayouts } from '../cast';
import { giveBankAccount } from './bank-accounts';
import type { World } from './world';

// Long enough for the look-up that finds a chargeback whose every webhook was lost.
const DAYS_TO_WAIT = [0.25, 0.25, 2, 2, 30, 2];
// A charge falls due, its payout is made, and that is sent.
const STEPS_OF_ONE_INSTANT = 3;

export async function moveClock({ clock, fleet }: World, time: number): Promise<void> {
  clock.set(new Date(time));
  await fleet.tell(time);
}

/** Moves the clock, and waits for all that is due by then. */
export async function passTo(world: World, time: number): Promise<void> {
  await moveClock(world, time);
  for (let step = 0; step < STEPS_OF_ONE_INSTANT; step += 1) await world.fleet.tell('drain');
}

export async function concernsOf(
  { operator }: World,
  kind: MoneyConcernKind
): Promise<RouteReply<typeof moneyOperatorRoutes.concerns>['items']> {
  return (await operator.call(moneyOperatorRoutes.concerns, { query: { kind, limit: 100 } })).items;
}

async function attendToConcerns(world: World): Promise<void> {
  const { operator, sandbox } = world;
  for (const kind of ['debt', 'failed_refund', 'blocked_payout'] as const) {
    for (const { id } of await concernsOf(world, kind))
      await world.tapsOf().once(() => operator.call(moneyOperatorRoutes.retry, { params: { id } }));
  }
  await closeDoubtfulPayouts(operator, sandbox);
  for (const { id, amount } of await concernsOf(world, 'withheld')) {
    const body = { amount, reason: 'They earned it.' };
    await world
      .tapsOf()
      .once(() => operator.call(transferOperatorRoutes.release, { params: { id }, body }));
  }
}

/** With the faults over, people do what the product asks of them, and time passes. */
export async function windDown(world: World): Promise<void> {
  const { timeline, caregivers, lockedOut } = world;
  await pMap(
    caregivers.filter((caregiver) => !lockedOut.has(caregiver)),
    (caregiver) => giveBankAccount(world, caregiver, 'works'),
    { concurrency: 6 }
  );
  for (const days of DAYS_TO_WAIT) {
    await attendToConcerns(world);
    await passTo(world, timeline.now + days * DAY_MS);
  }
}
