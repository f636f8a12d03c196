import { DatabaseService } from '@tendnest/server/platform';
import pMap from 'p-map';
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
import { nth, times, type Dice } from '../dice';
import type { Visitor } from '../http';
import type { Outage } from './audit/evidence';
import type { Deployment } from './deployment';
import { StoryRecord } from './record';
import { Taps } from './taps';
import { Timeline } from './timeline';

const SESSIONS_PER_PERSON = 14;

export interface Pair {
  client: Client;
  caregiver: Member;
}

export interface World extends Deployment {
  database: DatabaseService;
  timeline: Timeline;
  record: StoryRecord;
  operator: Visitor;
  /** Those whom stories choose among. */
  clients: Client[];
  caregivers: Member[];
  everybody: Member[];
  /** Suspended or deleted, or about to be. */
  lockedOut: Set<Member>;
  outages: Outage[];
  uploads: { owner: Member; url: string }[];
  /** For requests made by these members, or by the operator. */
  tapsOf(...members: Member[]): Taps;
}

/** Families with a card and a confirmed email, and caregivers who are always free. */
async function newPairs(deployment: Deployment, count: number): Promise<Pair[]> {
  const several = { concurrency: 6 };
  const pairs = await pMap(
    times(count),
    async () => ({
      client: await newClient(deployment),
      caregiver: await newCaregiver(deployment),
    }),
    several
  );
  await deployment.fleet.tell('drain');
  await pMap(
    pairs,
    async ({ client, caregiver }, place) => {
      await Promise.all([
        addCard(client),
        confirmEmail(deployment, client),
        setUsualWeek(caregiver),
      ]);
      // One in eight has no account for now, and one a closed account.
      if (place % 8 !== 2) await setUpPayouts(caregiver, place % 8 === 1 ? 'closed' : 'works');
    },
    several
  );
  return pairs;
}

export async function populate(
  deployment: Deployment,
  sessions: number,
  dice: Dice
): Promise<World> {
  const pairs = await newPairs(deployment, Math.ceil(sessions / SESSIONS_PER_PERSON) + 4);
  const lockedOut = new Set<Member>();
  const outages: Outage[] = [];
  const isDatabaseUp = (): boolean =>
    outages.every(({ of, until }) => of !== 'database' || until < Date.now());
  return {
    ...deployment,
    database: deployment.server.get(DatabaseService),
    timeline: new Timeline(deployment.clock),
    record: new StoryRecord(),
    operator: await newOperator(deployment),
    clients: pairs.map(({ client }) => client),
    caregivers: pairs.map(({ caregiver }) => caregiver),
    everybody: pairs.flatMap(({ client, caregiver }) => [client, caregiver]),
    lockedOut,
    outages,
    uploads: [],
    tapsOf: (...members) =>
      new Taps(dice, () => members.some((member) => lockedOut.has(member)) && isDatabaseUp()),
  };
}

export function somePair({ clients, caregivers, lockedOut }: World, dice: Dice): Pair {
  const isIn = (member: Member): boolean => !lockedOut.has(member);
  return { client: dice.pick(clients.filter(isIn)), caregiver: dice.pick(caregivers.filter(isIn)) };
}

/** Two people whom no other story will choose. */
export async function newPair(world: World): Promise<Pair> {
  const pair = nth(await newPairs(world, 1), 0);
  world.everybody.push(pair.client, pair.caregiver);
  return pair;
}
