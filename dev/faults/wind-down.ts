import { DAY_MS, moneyOperatorRoutes } from '@tendnest/shared';
import pMap from 'p-map';
import { closeDoubtfulPayouts, setUpPayouts } from '../cast';
import type { World } from './world';

// Long enough for the look-up that finds a chargeback whose every webhook was lost.
const DAYS_TO_WAIT = [0.25, 0.25, 2, 2, 30, 2];

export async function moveClock({ clock, fleet }: World, time: number): Promise<void> {
  clock.set(new Date(time));
  await fleet.tell(time);
}

/** With the faults over, people do what the product asks of them, and time passes. */
export async function windDown(world: World): Promise<void> {
  const { fleet, timeline, operator, caregivers } = world;

  await pMap(caregivers, (caregiver) => setUpPayouts(caregiver), { concurrency: 6 });
  for (const days of DAYS_TO_WAIT) {
    const query = { kind: 'failed_refund', limit: 100 } as const;
    for (const { id } of (await operator.call(moneyOperatorRoutes.concerns, { query })).items) {
      await operator.call(moneyOperatorRoutes.retry, { params: { id } });
    }
    await closeDoubtfulPayouts(operator, world.sandbox);
    await moveClock(world, timeline.now + days * DAY_MS);
    await fleet.tell('drain');
    await fleet.tell('drain');
  }
}
