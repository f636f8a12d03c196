import { readFile } from 'node:fs/promises';
import { CARE_TYPES, type CareType, type WeeklySlot } from '@tendnest/shared';
import pMap from 'p-map';
import { newCaregiver, setUpPayouts, setUsualWeek, type Member, type Operator } from '../cast';
import type { Stack } from '../stack';
import { nth } from '../dice';
import { addClaims, type Submission } from './claims';
import { emailOf } from './logins';
import { portraitOf, sceneFor } from './pictures';
import { NEIGHBOURHOODS, ROSTER, type RosterEntry } from './roster';
import { STORIES } from './stories';
import { TRADES } from './trades';

export type TownCaregiver = Member & { trade: CareType; rate: string };

const WORKING_DAYS = [
  [0, 1, 2, 3, 4, 5, 6],
  [1, 2, 3, 4, 5, 6],
  [0, 3, 4, 5, 6],
  [1, 2, 3, 4, 5],
  [0, 1, 3, 5, 6],
];

function weekOf(trade: CareType, rank: number): WeeklySlot[] {
  // The first of each trade is always free, so that quick care can be tried at any hour.
  const [from, to] = rank === 0 ? [0, 24] : TRADES[trade].hours;
  return nth(WORKING_DAYS, rank).map((weekday) => ({
    weekday,
    startMin: from * 60,
    endMin: to * 60,
  }));
}

async function enrol(
  stack: Stack,
  trade: CareType,
  [name, figure, alsoSpeaks]: RosterEntry,
  rank: number
): Promise<TownCaregiver> {
  const { traits, lowestRate, alsoOffers } = TRADES[trade];
  const [headline, bio] = nth(Object.entries(STORIES[trade]), rank);
  const turn = rank + name.length;
  const { town, lat, lng } = nth(NEIGHBOURHOODS, rank + CARE_TYPES.indexOf(trade));
  const rate = (lowestRate + ((rank * 7 + 3) % 10)).toFixed(2);
  const scenes = rank < 3 ? [sceneFor(turn), sceneFor(turn + 1)] : [];
  const member = await newCaregiver(stack, {
    displayName: name,
    email: emailOf(name),
    headline,
    bio,
    personality: [0, 1, 3].map((step) => nth(traits, rank + step)),
    careTypes: rank % 3 === 0 ? [trade, alsoOffers] : [trade],
    yearsExperience: (figure === 'older woman' ? 18 : 6) + ((rank * 3) % 7),
    hourlyRate: rate,
    rates: { [alsoOffers]: String(Number(rate) - lowestRate + TRADES[alsoOffers].lowestRate) },
    languages: alsoSpeaks ? ['en', alsoSpeaks] : ['en'],
    nonSmoker: rank % 9 !== 8,
    hasCar: rank % 3 !== 1,
    radiusKm: nth([25, 20, 30, 15], rank),
    home: { town, lat: lat + ((turn % 5) - 2) * 0.002, lng: lng - (turn % 4) * 0.003 },
    photos: await Promise.all([portraitOf(name, figure), ...scenes]),
    video: rank % 7 < 2 ? await readFile(new URL('introduction.mp4', import.meta.url)) : undefined,
  });
  await setUsualWeek(member, weekOf(trade, rank));
  if (rank < 3) await setUpPayouts(member);
  return Object.assign(member, { trade, rate });
}

export function enrolCaregivers(
  stack: Stack,
  operator: Operator,
  later: Submission[]
): Promise<TownCaregiver[]> {
  const everyone = CARE_TYPES.flatMap((trade) =>
    ROSTER[trade].map((entry, rank) => ({ trade, entry, rank }))
  );
  return pMap(
    everyone,
    async ({ trade, entry, rank }) => {
      const caregiver = await enrol(stack, trade, entry, rank);
      if (rank !== 11)
        await addClaims({ stack, operator, caregiver, figure: entry[1], rank, later });
      return caregiver;
    },
    { concurrency: 4 }
  );
}
