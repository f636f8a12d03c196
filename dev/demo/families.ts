import type { CareType } from '@tendnest/shared';
import pMap from 'p-map';
import { CLIENT_ADDRESS, newClient, type Client } from '../cast';
import type { Stack } from '../stack';
import { nth } from '../dice';
import { emailOf } from './logins';
import { NEIGHBOURHOODS } from './roster';

export type TownFamily = Client & { need: CareType };

type CaredFor = [name: string, ageYears: number, notes: string];

const HOUSEHOLDS: [name: string, need: CareType, street: string, ...caredFor: CaredFor[]][] = [
  [
    'Dana Whitlock',
    'babysitter',
    CLIENT_ADDRESS.street,
    ['Juniper', 4, 'Allergic to peanuts. Bed at 7:30, with the hall light on.'],
    ['Arlo', 7, 'May read until 8:15.'],
  ],
  [
    'Victor Lessard',
    'elder',
    '6 Tern Court',
    ['Armand', 86, 'Hears best on his left. Tablets with lunch.'],
  ],
  [
    'Leah Goldberg',
    'babysitter',
    '52 Larch Street',
    ['Ezra', 3, 'Will not sleep without his rabbit.'],
  ],
  ['Tomás Rivera', 'babysitter', '9 Quarry Row', ['Inés', 6, 'Speaks Spanish at home.']],
  [
    'Aisha Karim',
    'babysitter',
    '118 Foundry Street',
    ['Zayd', 5, 'His inhaler is in the hall drawer.'],
  ],
  [
    'Neil Fournier',
    'babysitter',
    '3 Bayberry Way',
    ['Cora', 8, 'Piano practice before any television.'],
  ],
  ['Meredith Cole', 'nanny', '27 Orchard Walk', ['Finn', 7 / 12, 'Naps at 9:30 and 2.']],
  ['Raj Malhotra', 'nanny', '40 Heron Lane', ['Mira', 2, 'Vegetarian. Loves the swings.']],
  ['Colleen Burke', 'nanny', '71 Mill Pond Road', ['Rory', 3, 'Nearly out of nappies.']],
  ['Ben Ouellette', 'pet', '15 Ropewalk Street', ['Biscuit', 5, 'A beagle. Keep him on the lead.']],
  ['Harriet Snow', 'pet', '88 Spruce Hill', ['Moss', 11, 'Half a tablet, hidden in cheese.']],
  [
    'Gail Peterson',
    'elder',
    '2 Chandler Close',
    ['Edith', 91, 'Uses a frame. Likes the radio on.'],
  ],
];

const KINDS = { babysitter: 'child', nanny: 'child', pet: 'pet', elder: 'elder' } as const;

export function settleFamilies(stack: Stack): Promise<TownFamily[]> {
  return pMap(
    HOUSEHOLDS,
    async ([displayName, need, street, ...caredFor], turn) => {
      const client = await newClient(stack, {
        displayName,
        email: emailOf(displayName),
        profile: {
          careTypes: need === 'babysitter' ? [need, 'nanny'] : [need],
          address: turn === 0 ? CLIENT_ADDRESS : { street, ...nth(NEIGHBOURHOODS, turn % 5) },
          languages: turn % 3 === 0 ? ['es'] : [],
          wantsNonSmoker: true,
          budgetPerHour: need === 'elder' ? '30.00' : '25.00',
        },
        dependants: caredFor.map(([name, ageYears, notes]) => ({
          name,
          ageYears: Math.floor(ageYears),
          ageMonths: ageYears < 1 ? Math.round(12 * ageYears) : null,
          notes,
          kind: KINDS[need],
        })),
      });
      return Object.assign(client, { need });
    },
    { concurrency: 4 }
  );
}
