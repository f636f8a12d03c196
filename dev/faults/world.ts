import { DatabaseService } from '@tendnest/server/platform';
import pMap from 'p-map';
import type { Sql } from 'sql-template-tag';
import {
  addCard,
  confirmEmail,
  newCaregiver,
  newClient,
  newOperator,
  setUpPayouts,
  setUsualWeek,
  type Client,
  type Member,
} from '../cast';
import type { Visitor } from '../http';
import type { Deployment } from './deployment';
import type { Dice } from '../dice';
import { Taps } from './taps';
import { Timeline } from './timeline';

const SESSIONS_PER_PERSON = 14;

export interface World extends Deployment {
  database: DatabaseService;
  timeline: Timeline;
  tap: Taps;
  operator: Visitor;
  clients: Client[];
  caregivers: Member[];
  /** What the servers said was done, each with a query that finds a row if it still is. */
  acknowledged: { what: string; proof: Sql }[];
  uploads: { owner: Visitor; url: string }[];
  /** Cents that operators were told had been refunded, by session. */
  refunds: Map<string, number>;
}

export async function populate(
  deployment: Deployment,
  sessions: number,
  dice: Dice
): Promise<World> {
  const places = Array.from(
    { length: Math.ceil(sessions / SESSIONS_PER_PERSON) + 2 },
    (_, place) => place
  );
  const several = { concurrency: 6 };
  const clients = await pMap(places, () => newClient(deployment), several);
  const caregivers = await pMap(
    places,
    async (place) => {
      const caregiver = await newCaregiver(deployment);
      await setUsualWeek(caregiver);
      // One in eight has no account for now, and one a closed account.
      if (place % 8 > 0) await setUpPayouts(caregiver, place % 8 === 1 ? 'closed' : 'works');
      return caregiver;
    },
    several
  );
  await deployment.fleet.tell('drain');
  await pMap(
    clients,
    (client) => Promise.all([addCard(client), confirmEmail(deployment, client)]),
    several
  );
  return {
    ...deployment,
    database: deployment.server.get(DatabaseService),
    timeline: new Timeline(deployment.clock),
    tap: new Taps(dice),
    operator: await newOperator(deployment),
    clients,
    caregivers,
    acknowledged: [],
    uploads: [],
    refunds: new Map(),
  };
}
