import {
  acceptRequest,
  bookSession,
  newClient,
  newFreeCaregiver,
  postJob,
  readSession,
} from '@tendnest/dev/cast';
import { bookingRequestRoutes, caregiverRoutes, favouriteRoutes } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import {
  control,
  eventually,
  fill,
  launchApp,
  phone,
  see,
  seeNo,
  stack,
  tap,
} from '../support/app';
import { fetchedAhead, watchRequests } from '../support/app-requests';
import { parties } from '../support/parties';

const MOTHERS = { street: '9 Pike Street', town: 'Seattle', lat: 47.6162, lng: -122.3421 };
const FRIDAY = { start: '2027-03-05T18:00' };

describe('a family that has booked at a parent’s, three zones away', () => {
  let client, caregiver;
  beforeAll(async () => {
    ({ client, caregiver } = await parties(stack));
    await caregiver.call(caregiverRoutes.change, { body: { home: MOTHERS } });
    await bookSession(client, caregiver, { ...FRIDAY, address: MOTHERS });
  });

  test('rebooks there in three taps, and is told whose clock it is', async () => {
    await launchApp(client);
    await tap(/Rebook/);
    await tap('Sat, Mar 6');
    await see(/^6:00\sPM – 9:00\sPM PST$/);
    await tap('Request and hold $60.00');
    await see(/^Withdraw$/);
    const [request] = (await caregiver.call(bookingRequestRoutes.open)).items;
    const { sessionId: id } = await acceptRequest(caregiver, request);
    expect(await readSession(client, { id })).toMatchObject({
      start: '2027-03-07T02:00:00.000Z',
      household: { address: MOTHERS },
    });
  });

  test('books a stand-in there, from her profile and as a favourite', async () => {
    const { id } = await newFreeCaregiver(stack, { displayName: 'Ines Costa', home: MOTHERS });
    await launchApp(client);
    await see('Your caregivers');
    await phone.go('CaregiverProfile', { caregiverId: id });
    await tap('Book');
    await screen.findByRole('radio', { name: /Nearer to Ines/, checked: true });

    await client.call(favouriteRoutes.set, { params: { id }, body: { favourite: true } });
    await launchApp(client);
    await tap(/Ines/);
    await tap('Sat, Mar 6');
    await tap('Request and hold $60.00');
    await see(/^Withdraw$/);
    await see('9 Pike Street, Seattle');
  });

  test('posts a job there with one tap, at the hour that was already chosen', async () => {
    watchRequests();
    await launchApp(client);
    await see('Your caregivers');
    await phone.go('PostJob');
    await see('Post job');
    await fetchedAhead();
    await tap('Mon, Mar 8');
    await tap('Use 9 Pike Street, Seattle');
    await see(/^Mon, Mar 8 at 6:00\sPM PST$/);
  });

  test('reads the zone beside hours that differ by day', async () => {
    const visits = [{ weekday: 1, startMin: 480, endMin: 540 }];
    const { id } = await postJob(client, {
      start: '2027-03-08T00:00',
      durationMin: undefined,
      address: MOTHERS,
      recurrence: { weekdays: [1], visits },
    });
    await launchApp(client, { screen: 'JobDetail', params: { jobId: id } });
    await see(/Monday · 8:00\sAM – 9:00\sAM, Los Angeles time/);
  });

  test('searches for the chosen hour on the clocks of a place that is chosen after it', async () => {
    await launchApp(client, { screen: 'Browse' });
    for (const choice of ['Filters', 'Tue, Mar 2', /^Near another place/]) await tap(choice);
    await fill('Search for an address or town', 'Seattle, Washington');
    await tap(/^Seattle/);
    await see(/^Tue, Mar 2 at 6:00\sPM PST$/);
  });
});

test.each([
  ['14 Alder Ln', seeNo],
  ['14 Alder Lane Apt 2', see],
])(
  'rebooking asks where only for another flat, not another spelling: %s',
  async (street, check) => {
    const { client, book } = await parties(stack);
    await book(0, { ...FRIDAY, address: { ...client.address, street } });
    await launchApp(client);
    await tap(/Rebook/);
    await see('3 h at $20/h');
    await check('Same as last time');
  }
);

test('a visit whose start is moved past its end keeps its length', async () => {
  await launchApp(await newClient(stack), { screen: 'PostJob' });
  for (const choice of ['Nanny', 'Mon, Mar 8', 'Hours for each day']) await tap(choice);
  await tap('Add a visit on Friday');
  await tap(/^Fri visit 2 from/);
  await phone.pick('2001-01-01T21:30');
  await eventually(() => expect(control(/^Fri visit 2 until: 10:30\sPM/)).toBeOnTheScreen());
});

test("Home's best matches leave out those who offer none of the care that is needed", async () => {
  const home = { street: '2 Mill Road', town: 'Bangor', lat: 44.81, lng: -68.79 };
  await newFreeCaregiver(stack, { displayName: 'Wren Baker', careTypes: ['pet'], home });
  await newFreeCaregiver(stack, { displayName: 'Elsa Moore', careTypes: ['elder'], home });
  await launchApp(await newClient(stack, { profile: { careTypes: ['pet'], address: home } }));
  await see('Wren');
  await seeNo('Elsa');
});
