import {
  acceptApplicant,
  applyTo,
  bookSession,
  CLIENT_ADDRESS,
  invite,
  jobBody,
  metresNorthOf,
  newClient,
  newFreeCaregiver,
  postJob,
  requestBooking,
} from '@tendnest/dev/cast';
import {
  applicationRoutes,
  availabilityRoutes,
  bookingRoutes,
  feedRoute,
  jobRoutes,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { about, newPair, noticesOf, providerBooks } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

const FRIDAY = { start: '2027-03-05T18:00' };
const SIX_FRIDAYS = { ...FRIDAY, recurrence: { weekdays: [5], until: '2027-04-09' } };

const offerTo = (caregiver, job) => caregiver.call(applicationRoutes.offer, about(job));
const apply = (caregiver, job, terms) =>
  caregiver.call(applicationRoutes.apply, about(job, { note: '', ...terms }));
const applicantsOf = async (client, job) =>
  (await client.call(applicationRoutes.applicants, about(job))).items;
const takeOff = (caregiver, from, to) =>
  caregiver.call(availabilityRoutes.addTimeOff, {
    body: { start: `${from}T12:00:00Z`, end: `${to}T12:00:00Z` },
  });

test("an applicant's own rate is the one that is booked and shown", async () => {
  const { client, caregiver } = await newPair(stack);
  const job = await postJob(client, { ...FRIDAY, rate: '22.00' });
  await expect(apply(caregiver, job, { rate: '2.00' })).rejects.toThrow('Ask for at least');
  await apply(caregiver, job, { rate: '27' });
  await apply(caregiver, job, { rate: '26,00' });
  await applyTo(caregiver, job);
  const [applicant] = await applicantsOf(client, job);
  expect(applicant).toMatchObject({ rate: '26.00', distanceM: expect.any(Number) });

  const booking = await client.call(bookingRoutes.accept, about(applicant));
  expect(booking).toMatchObject({ rate: '26.00', total: '78.00', perWeek: null });
  await client.call(bookingRoutes.authorise, about(booking));
  expect(await providerBooks(stack, client)).toEqual([['requires_capture', 7800]]);
  const booked = { rate: '26.00', quote: { total: '78.00' } };
  expect(await client.call(jobRoutes.detail, about(job))).toMatchObject(booked);
  expect(await offerTo(caregiver, job)).toMatchObject(booked);
});

describe('six Fridays, with time off on five', () => {
  test.each([
    ['last', '2027-03-08', '2027-04-12'],
    ['first', '2027-03-02', '2027-04-05'],
  ])('fit on some days, when it is the %s five', async (_, from, to) => {
    const { client, caregiver } = await newPair(stack);
    await takeOff(caregiver, from, to);
    const job = await postJob(client, SIX_FRIDAYS);
    expect((await caregiver.call(feedRoute)).items[0]).toMatchObject({ id: job.id, fit: 'partly' });
    await applyTo(caregiver, job);
    expect(await applicantsOf(client, job)).toMatchObject([{ freeSessions: 1 }]);
  });

  test('are booked as one session, and five marked as without care', async () => {
    const { client, caregiver } = await newPair(stack);
    await takeOff(caregiver, '2027-03-08', '2027-04-12');
    const job = { id: (await bookSession(client, caregiver, SIX_FRIDAYS)).jobId };
    const pages = [await client.call(jobRoutes.detail, about(job)), await offerTo(caregiver, job)];
    for (const { quote } of pages) {
      expect([quote.sessions.length, quote.withoutCare.length, quote.total]).toEqual([
        1,
        5,
        '60.00',
      ]);
    }
  });
});

test('a caregiver who applies inside her own time off is told, and the family is not', async () => {
  const { client, caregiver } = await newPair(stack);
  await takeOff(caregiver, '2027-03-05', '2027-03-06');
  const job = await postJob(client, FRIDAY);
  expect((await offerTo(caregiver, job)).clashes).toMatchObject([{ reason: 'time_off' }]);
  await expect(applyTo(caregiver, job)).rejects.toThrow('during your time off');
  expect(await applicantsOf(client, job)).toEqual([]);
});

test('a caregiver sees when a family 40 km away cannot be reached in time', async () => {
  const { client, caregiver } = await newPair(stack);
  await bookSession(client, caregiver, { start: '2027-03-05T12:00' });
  const address = { ...CLIENT_ADDRESS, ...metresNorthOf(CLIENT_ADDRESS, 40_000) };
  const distant = await newClient(stack, { profile: { address } });
  const journeysFor = async (family, time) =>
    (await offerTo(caregiver, await postJob(family, { start: `2027-03-05T${time}` })))
      .tightJourneys;

  const far = { distanceM: expect.closeTo(40_000, -3) };
  expect(await journeysFor(distant, '15:00')).toMatchObject([
    { ...far, other: 'before', gapMin: 0 },
  ]);
  expect(await journeysFor(distant, '08:30')).toMatchObject([{ other: 'after', gapMin: 30 }]);
  expect(await journeysFor(distant, '16:30')).toEqual([]);
  expect(await journeysFor(client, '15:00')).toEqual([]);
});

test('sessions outside her usual week count as free only once she has said yes', async () => {
  const client = await newClient(stack);
  const caregiver = await newFreeCaregiver(stack, {}, [
    { weekday: 5, startMin: 1080, endMin: 1260 },
  ]);
  const recurrence = { ...SIX_FRIDAYS.recurrence, weekdays: [5, 6] };
  const job = await postJob(client, { ...FRIDAY, recurrence });
  await invite(client, job, caregiver);
  expect(await offerTo(caregiver, job)).toMatchObject({ freeSessions: 6 });
  expect(await applicantsOf(client, job)).toMatchObject([{ freeSessions: 6 }]);
  await applyTo(caregiver, job);
  expect(await applicantsOf(client, job)).toMatchObject([{ freeSessions: 11 }]);
});

test("another family's Fridays stay theirs beyond the twelve weeks that are reserved", async () => {
  const { client: regular, caregiver } = await newPair(stack);
  const recurrence = { weekdays: [5] };
  await bookSession(regular, caregiver, {
    ...FRIDAY,
    recurrence: { ...recurrence, until: '2027-06-11' },
  });
  const { client } = await newPair(stack);
  const job = await postJob(client, { start: '2027-04-23T18:00', recurrence });
  const application = await applyTo(caregiver, job);
  expect(await applicantsOf(client, job)).toMatchObject([{ freeSessions: 4 }]);
  expect(await offerTo(caregiver, job)).toMatchObject({ freeSessions: 4 });

  const june = { start: '2027-06-04T18:00' };
  const summer = await postJob(client, { ...june, recurrence });
  const { items } = await caregiver.call(feedRoute);
  expect(items.find(({ id }) => id === summer.id)).toMatchObject({ fit: 'partly' });
  await expect(requestBooking(client, caregiver, june)).rejects.toThrow("isn't free then");
  expect(await client.call(bookingRoutes.accept, about(application))).toMatchObject({
    total: '240.00',
  });
});

test('a repeating booking gives the cost of a week', async () => {
  const { client, caregiver } = await newPair(stack);
  const nanny = { durationMin: 480, rate: '22.00', recurrence: { weekdays: [1, 2, 3, 4, 5] } };
  const booking = await acceptApplicant(client, caregiver, { start: '2027-03-10T08:00', ...nanny });
  expect(booking).toMatchObject({ perWeek: '880.00', total: '10560.00' });
});

describe('editing an open job', () => {
  const edit = (client, job, details) =>
    client.call(jobRoutes.edit, about(job, jobBody(client, { ...FRIDAY, ...details })));

  test('leaves applications alone when only its words change, and ends once it is filled', async () => {
    const { client, caregiver } = await newPair(stack);
    const job = await postJob(client, FRIDAY);
    const application = await applyTo(caregiver, job);
    expect(await edit(client, job, { title: 'Film night' })).toMatchObject({ title: 'Film night' });
    expect(await noticesOf(caregiver, 'job_changed')).toEqual([]);
    await expect(edit(client, job, { start: '2027-02-01T10:00' })).rejects.toThrow('has passed');
    await client.call(bookingRoutes.accept, about(application));
    await expect(edit(client, job, {})).rejects.toThrow('has been filled');
  });

  test.each([
    { start: '2027-03-05T19:00' },
    { rate: '18.00' },
    { address: { ...CLIENT_ADDRESS, lat: 43.7 } },
  ])('asks its applicants again after %j', async (change) => {
    const { client, caregiver } = await newPair(stack);
    const job = await postJob(client, FRIDAY);
    const application = await applyTo(caregiver, job);
    await invite(client, job, await newFreeCaregiver(stack));
    await edit(client, job, change);
    await edit(client, job, change);
    expect(await noticesOf(caregiver, 'job_changed')).toHaveLength(1);
    expect(await applicantsOf(client, job)).toMatchObject([
      { status: 'invited', askedAgain: true },
      { status: 'invited', askedAgain: false },
    ]);
    const accept = () => client.call(bookingRoutes.accept, about(application));
    await expect(accept()).rejects.toThrow("hasn't answered");
    await expect(apply(caregiver, job, { termsVersion: 1 })).rejects.toThrow('has just changed');
    await apply(caregiver, job, { termsVersion: 2 });
    expect(await accept()).toMatchObject({ rate: change.rate ?? '20.00' });
  });
});

test('a budget of 2.00 is refused at once', async () => {
  await expect(newClient(stack, { profile: { budgetPerHour: '2.00' } })).rejects.toMatchObject({
    fields: { budgetPerHour: expect.stringContaining('at least') },
  });
});
