import {
  familyRoutes,
  type Address,
  type DependantDetails,
  type RouteRequest,
} from '@tendnest/shared';
import type { Stack } from '../stack';
import { newMember, type AccountDetails, type Member } from './accounts';

export const CLIENT_ADDRESS: Address = {
  street: '14 Alder Lane',
  town: 'Portland',
  lat: 43.6591,
  lng: -70.2568,
};

type NewDependant = RouteRequest<typeof familyRoutes.addDependant>['body'];

interface ClientDetails extends Partial<AccountDetails> {
  profile?: Partial<RouteRequest<typeof familyRoutes.saveProfile>['body']>;
  dependants?: NewDependant[];
}

export type Client = Member & { address: Address; dependants: DependantDetails[] };

const ONE_CHILD: NewDependant[] = [
  { name: 'Juniper', kind: 'child', ageYears: 4, notes: 'Allergic to peanuts. Bed at 7:30.' },
];

/** A client who has finished setup: in Portland, Maine, with one child and no preferences. */
export async function newClient(
  stack: Pick<Stack, 'url'>,
  { profile, dependants: wanted = ONE_CHILD, ...account }: ClientDetails = {}
): Promise<Client> {
  const member = await newMember(stack, {
    displayName: 'Dana Whitlock',
    ...account,
    role: 'client',
  });
  const address = profile?.address ?? CLIENT_ADDRESS;
  await member.call(familyRoutes.saveProfile, {
    body: {
      careTypes: ['babysitter'],
      languages: [],
      wantsNonSmoker: false,
      wantsCar: false,
      budgetPerHour: null,
      ...profile,
      address,
    },
  });
  const dependants: DependantDetails[] = [];
  for (const body of wanted)
    dependants.push(await member.call(familyRoutes.addDependant, { body }));
  return Object.assign(member, { address, dependants });
}
