import {
  applicationRoutes,
  availabilityRoutes,
  bookingRequestRoutes,
  favouriteRoutes,
} from '@tendnest/shared';
import type { Phone } from '../../browser';
import {
  acceptApplicant,
  addCard,
  bookSession,
  CLIENT_ADDRESS,
  metresNorthOf,
  newClient,
  newFreeCaregiver,
  postJob,
  requestBooking,
} from '../../cast';
import type { Catalogue } from '../scene';

async function chooseFriday(phone: Phone): Promise<void> {
  await phone.tap(/Rebook/);
  await phone.tap('Fri, Mar 5');
}

const catalogue: Catalogue = async ({ stack, app }) => {
  const [dana, maya] = [await newClient(stack), await newFreeCaregiver(stack)];
  const tom = await newFreeCaregiver(stack, { displayName: 'Tom Brennan' });
  await app('best-matches', { as: dana, screen: 'Home' });
  await bookSession(dana, maya, { start: '2027-03-03T18:00', rate: '17.00' });
  await app('your-caregivers', { as: dana, screen: 'Home' });
  await app('sheet', { as: dana, screen: 'Home', act: chooseFriday });
  await app('sheet-details', {
    as: dana,
    screen: 'Home',
    async act(phone) {
      await chooseFriday(phone);
      await phone.tap('Change the details');
      await phone.tap('End time');
      await phone.text('Who needs care?').scrollIntoViewIfNeeded();
    },
  });

  const address = { ...CLIENT_ADDRESS, ...metresNorthOf(CLIENT_ADDRESS, 40_000) };
  const distant = await newClient(stack, { profile: { address } });
  await bookSession(distant, maya, { start: '2027-03-05T14:30' });
  const { id } = await requestBooking(dana, maya, { start: '2027-03-05T18:00' });
  const request = { screen: 'BookingRequest', params: { requestId: id } } as const;
  await app('waiting', { as: dana, ...request, fetches: true });
  await app('on-jobs-tab', { as: maya, screen: 'JobsFeed' });
  await app('received', { as: maya, ...request });
  await app('name-rate', { as: maya, ...request, act: (phone) => phone.tap('Name another rate') });
  const body = { rate: '26.00', note: 'I would need a taxi to get to you by six.' };
  await maya.call(bookingRequestRoutes.counter, { params: { id }, body });
  await app('countered', { as: dana, ...request });
  await maya.call(bookingRequestRoutes.decline, { params: { id } });
  await app('declined', { as: dana, ...request });

  const visits = [1, 5].flatMap((weekday) => [
    { weekday, startMin: 480, endMin: 510 },
    { weekday, startMin: 1080, endMin: weekday === 5 ? 1110 : 1140 },
  ]);
  const walks = { start: '2027-03-08T00:00', durationMin: undefined, recurrence: { visits } };
  const job = await postJob(dana, { ...walks, title: 'School runs' });
  await tom.call(availabilityRoutes.addTimeOff, {
    body: { start: '2027-04-01T12:00:00Z', end: '2027-04-20T12:00:00Z' },
  });
  await tom.call(applicationRoutes.apply, { params: job, body: { note: '', rate: '24.00' } });
  const params = { jobId: job.id };
  await app('applicant-terms', { as: dana, screen: 'JobDetail', params });
  await app('edit-visits', {
    as: dana,
    screen: 'EditJob',
    params,
    act: (phone) => phone.control('Remove visit 2 on Monday').scrollIntoViewIfNeeded(),
  });
  const booking = await acceptApplicant(dana, maya, walks);
  await app('weekly-price', { as: dana, screen: 'ConfirmPay', params: { bookingId: booking.id } });

  const visitor = await newClient(stack);
  const grandparents = { ...visitor.address, street: '3 Orchard Row' };
  await bookSession(visitor, tom, { start: '2027-03-03T18:00', address: grandparents });
  await app('sheet-which-address', { as: visitor, screen: 'Home', act: chooseFriday });

  const london = { street: '4 Elm Row', town: 'London', lat: 51.5231, lng: -0.1212 };
  const son = await newClient(stack, { profile: { address: london } });
  await addCard(son);
  const days = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMin: 480, endMin: 960 }));
  const ines = await newFreeCaregiver(stack, { displayName: 'Ines Costa' }, days);
  await son.call(favouriteRoutes.set, { params: ines, body: { favourite: true } });
  await postJob(son, { start: '2027-03-05T18:00', address: CLIENT_ADDRESS });
  await app('sheet-from-afar', { as: son, screen: 'Home', act: (phone) => phone.tap(/Book$/) });
};
export default catalogue;
