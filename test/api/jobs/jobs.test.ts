import {
  acceptApplicant,
  addCard,
  applyTo,
  blockPerson,
  bookSession,
  cancelSession,
  CLIENT_ADDRESS,
  deleteAccount,
  invite,
  newCaregiver,
  newClient,
  newFreeCaregiver,
  newMember,
  newOperator,
  postJob,
  setUsualWeek,
  suspendMember,
} from '@tendnest/dev/cast';
import {
  applicationRoutes,
  bookingRoutes,
  DAY_MS,
  familyRoutes,
  HOUR_MS,
  jobRoutes,
  meRoutes,
  quoteRoute,
  shifted,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { about, inboxOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();
const anyone = await newMember(stack);

const inDays = (days) => shifted(stack.clock.now(), days * DAY_MS);
const kindsToldTo = async (member) => (await inboxOf(member)).map(({ kind }) => kind);
const applicantsOf = async (client, job) =>
  (await client.call(applicationRoutes.applicants, about(job))).items;
const refusalOf = (field, words) => ({
  status: 400,
  fields: { [field]: expect.stringContaining(words) },
});

async function openJob(details) {
  const client = await newClient(stack);
  return { client, job: await postJob(client, { start: inDays(3), ...details }) };
}

test('a client reads where one caregiver stands on each of their own open jobs', async () => {
  const [{ client, job }, other] = [await openJob(), await openJob()];
  const [maya, tom] = [await newFreeCaregiver(stack), await newFreeCaregiver(stack)];
  const second = await postJob(client, { start: inDays(4) });
  await client.call(jobRoutes.close, about(await postJob(client, { start: inDays(5) })));
  const { id } = await applyTo(maya, job);
  await Promise.all([applyTo(tom, second), applyTo(maya, other.job)]);
  expect((await client.call(applicationRoutes.openJobs, about(maya))).items).toMatchObject([
    { id: second.id, application: null },
    { id: job.id, application: { id, status: 'applied' } },
  ]);
});

describe('quotes', () => {
  const quote = (body) =>
    anyone.call(quoteRoute, {
      body: {
        rate: '20.00',
        timeZone: 'America/New_York',
        durationMin: body.end ? undefined : 60,
        ...body,
      },
    });
  const startsOf = async (body) => (await quote(body)).sessions.map(({ start }) => start);

  test('08:00 New York on 2027-03-12 and 2027-03-15 is 13:00Z, then 12:00Z', async () => {
    const recurrence = { weekdays: [1, 5], until: '2027-03-15' };
    for (const start of ['2027-03-12T13:00:00Z', '2027-03-12T08:00:00-05:00', '2027-03-12T08:00']) {
      expect(await startsOf({ start, recurrence })).toEqual([
        '2027-03-12T13:00:00.000Z',
        '2027-03-15T12:00:00.000Z',
      ]);
    }
  });

  test('a skipped local time moves forward, on that day only', async () => {
    const recurrence = { weekdays: [0], until: '2027-03-21' };
    expect(await startsOf({ start: '2027-03-14T02:30', recurrence })).toEqual([
      '2027-03-14T07:30:00.000Z',
      '2027-03-21T06:30:00.000Z',
    ]);
  });

  test('a repeated local time takes the earlier instant', async () => {
    const recurrence = { weekdays: [0], until: '2027-11-14' };
    expect(await startsOf({ start: '2027-10-31T01:30', recurrence })).toEqual([
      '2027-10-31T05:30:00.000Z',
      '2027-11-07T05:30:00.000Z',
      '2027-11-14T06:30:00.000Z',
    ]);
  });

  test('a session lasts its length in real time across a clock change', async () => {
    const { sessions } = await quote({ start: '2027-03-13T20:00', durationMin: 720 });
    expect(sessions[0]).toMatchObject({ end: '2027-03-14T13:00:00.000Z', amount: '240.00' });
  });

  test('a night given by its end is paid for the hours that it really has', async () => {
    const night = { start: '2027-03-13T20:00', end: '2027-03-14T08:00' };
    expect(await quote(night)).toMatchObject({ durationMin: 660, total: '220.00' });
    expect(await quote({ ...night, recurrence: { weekdays: [6] } })).toMatchObject({
      durationMin: 720,
    });
  });

  test('the twelve weeks count from the first session', async () => {
    const { sessions, continues, total } = await quote({
      start: '2027-03-02T08:00',
      recurrence: { weekdays: [1], until: '2027-12-31' },
    });
    expect([sessions[0].start, sessions.at(-1).start]).toEqual([
      '2027-03-08T13:00:00.000Z',
      '2027-05-24T12:00:00.000Z',
    ]);
    expect({ continues, total }).toEqual({ continues: true, total: '240.00' });
  });

  test.each([
    ['20.00', 180, '60.00', '6.00', '54.00'],
    ['21,45', 90, '32.18', '3.22', '28.96'],
  ])('%s for %i minutes is %s', async (rate, durationMin, amount, fee, caregiverAmount) => {
    expect(await quote({ start: '2027-04-01T09:00', rate, durationMin })).toMatchObject({
      sessions: [{ amount, fee, caregiverAmount }],
      total: amount,
      continues: false,
    });
  });

  test.each(['Asia/Kolkata', 'asia/calcutta', '+05:30'])('%s is a zone', async (timeZone) => {
    expect(await quote({ start: '2027-04-01T09:00', timeZone })).toMatchObject({
      sessions: [{ start: '2027-04-01T03:30:00.000Z' }],
    });
  });

  test.each([
    [{ durationMin: 29 }, 'durationMin', '30 minutes'],
    [{ durationMin: 2881 }, 'durationMin', '48 hours'],
    [{ durationMin: undefined }, 'durationMin', 'how long'],
    [{ end: '2027-04-01T09:00' }, 'end', 'after the start'],
    [{ end: '2027-04-04T09:00' }, 'end', '48 hours'],
    [{ start: '2027-02-30T09:00' }, 'start', 'date'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone', 'time zone'],
    [{ recurrence: { weekdays: [1], until: '2027-04-04' } }, 'recurrence.until', 'None of'],
    [{ durationMin: 1500, recurrence: { weekdays: [4, 5] } }, 'durationMin', 'before the next'],
    [{ durationMin: 1440, recurrence: { weekdays: [6, 0] } }, 'durationMin', 'clocks change'],
  ])('%j is refused', async (body, field, words) => {
    await expect(quote({ start: '2027-04-01T09:00', ...body })).rejects.toMatchObject(
      refusalOf(field, words)
    );
  });
});

describe('families', () => {
  test('saving the profile finishes setup and finds the zone', async () => {
    const fresh = await newMember(stack, { role: 'client' });
    expect(await fresh.call(familyRoutes.mine)).toEqual({
      profile: null,
      dependants: [],
      emergencyContacts: [],
      suitedProofs: [],
    });
    const client = await newClient(stack, {
      profile: { budgetPerHour: '22,5', languages: ['es'] },
    });
    expect(await client.call(meRoutes.read)).toMatchObject({ setupFinished: true });
    expect(await client.call(familyRoutes.mine)).toMatchObject({
      profile: { budgetPerHour: '22.50', address: CLIENT_ADDRESS, timeZone: 'America/New_York' },
      dependants: [{ name: 'Juniper', ageYears: 4 }],
    });
  });

  test('a dependant is edited and removed only by their family, and not while on a job', async () => {
    const [{ client, job }, other] = await Promise.all([openJob(), newClient(stack)]);
    const [child] = client.dependants;
    const edit = { ...about(child), body: { ...child, ageYears: 5 } };
    await expect(other.call(familyRoutes.editDependant, edit)).rejects.toMatchObject({
      status: 404,
    });
    await expect(other.call(familyRoutes.removeDependant, about(child))).rejects.toMatchObject({
      status: 404,
    });
    await client.call(familyRoutes.editDependant, edit);
    expect((await client.call(jobRoutes.detail, about(job))).dependants).toMatchObject([
      { ageYears: 5 },
    ]);

    await expect(client.call(familyRoutes.removeDependant, about(child))).rejects.toThrow(
      'Juniper is part of “Evening babysitter”'
    );
    await client.call(jobRoutes.close, about(job));
    await client.call(familyRoutes.removeDependant, about(child));
    expect((await client.call(familyRoutes.mine)).dependants).toEqual([]);
  });
});

describe('posting', () => {
  test('a job is refused with the field at fault', async () => {
    const [client, other] = await Promise.all([newClient(stack), newClient(stack)]);
    const centre = { ...CLIENT_ADDRESS, lat: 43.65737, lng: -70.2589 };
    for (const [details, field, words] of [
      [{ start: stack.clock.now() }, 'start', 'has passed'],
      [{ start: inDays(800) }, 'start', 'two years'],
      [{ rate: '4.99' }, 'rate', '5.00'],
      [{ title: '  ' }, 'title', 'title'],
      [{ dependantIds: [other.dependants[0].id] }, 'dependantIds', 'your family'],
      [{ address: centre }, 'address', 'centre of Portland'],
      [{ kind: 'recurring', recurrence: { weekdays: [1] } }, 'recurrence.until', 'last day'],
      [{ kind: 'long_term' }, 'recurrence.weekdays', 'one day'],
    ]) {
      await expect(postJob(client, { start: inDays(1), ...details })).rejects.toMatchObject(
        refusalOf(field, words)
      );
    }
    expect((await client.call(jobRoutes.mine)).items).toEqual([]);
  });

  test('a family can have 100 jobs open, and posts again after closing one', async () => {
    const client = await newClient(stack);
    const post = () => postJob(client, { start: inDays(400) });
    const answers = await Promise.allSettled(Array.from({ length: 101 }, post));
    expect(answers.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['too_many_jobs']);
    await client.call(jobRoutes.close, about(answers.find(({ value }) => value).value));
    expect((await post()).status).toBe('open');
  });

  test('a request sent again makes no second job, and the list pages newest first', async () => {
    const { client, job: first } = await openJob();
    const again = () => postJob(client, { start: inDays(2), requestKey: 'one-tap-only' });
    const [second, repeat] = await Promise.all([again(), again()]);
    expect(repeat.id).toBe(second.id);
    const page = await client.call(jobRoutes.mine, { query: { limit: 1 } });
    const rest = await client.call(jobRoutes.mine, { query: { cursor: page.nextCursor } });
    expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual([second.id, first.id]);
  });
});

describe('applying', () => {
  test('a caregiver sees take-home pay, town, kinds and ages, and nothing private', async () => {
    const [{ job }, caregiver] = await Promise.all([openJob(), newFreeCaregiver(stack)]);
    const offer = await caregiver.call(applicationRoutes.offer, about(job));
    expect(offer).toMatchObject({
      town: 'Portland',
      client: { displayName: 'Dana W.' },
      dependants: [{ kind: 'child', ageYears: 4 }],
      quote: { total: '60.00', caregiverTotal: '54.00' },
      distanceM: 0,
      freeSessions: 1,
      missing: null,
    });
    await applyTo(caregiver, job);
    const seen = JSON.stringify([offer, await caregiver.call(applicationRoutes.mine)]);
    expect(seen).not.toMatch(/Alder|Juniper|peanuts|43\.6|70\.2/);
  });

  test('applying needs a profile, availability and the type of care, unless invited', async () => {
    const { client, job } = await openJob();
    const blank = await newMember(stack, { role: 'caregiver' });
    const petSitter = await newCaregiver(stack, { careTypes: ['pet'] });
    await expect(applyTo(blank, job)).rejects.toThrow('Complete your profile');
    await expect(applyTo(petSitter, job)).rejects.toThrow('Add availability to apply');
    await setUsualWeek(petSitter);
    await expect(applyTo(petSitter, job)).rejects.toThrow('Add “Babysitting”');
    await expect(invite(client, job, blank)).rejects.toMatchObject({ code: 'not_taking_work' });

    await invite(client, job, petSitter, 'The dog likes you');
    expect(await kindsToldTo(petSitter)).toEqual(['job_invitation']);
    expect(await applyTo(petSitter, job)).toMatchObject({
      status: 'applied',
      invited: true,
      invitationNote: 'The dog likes you',
    });
  });

  test('a note holds 500 characters, and applying twice tells the client once', async () => {
    const [{ client, job }, caregiver] = await Promise.all([openJob(), newFreeCaregiver(stack)]);
    await expect(applyTo(caregiver, job, 'x'.repeat(501))).rejects.toMatchObject(
      refusalOf('note', '500')
    );
    const note = '🧸'.repeat(500);
    await Promise.all([applyTo(caregiver, job, note), applyTo(caregiver, job, note)]);
    expect(await applicantsOf(client, job)).toMatchObject([
      { note, caregiver: { id: caregiver.id, ratingCount: 0 } },
    ]);
    expect(await kindsToldTo(client)).toEqual(['job_application']);
  });

  test('a withdrawn application can be sent again, and a declined one cannot', async () => {
    const [{ client, job }, caregiver] = await Promise.all([openJob(), newFreeCaregiver(stack)]);
    const application = await applyTo(caregiver, job);
    await caregiver.call(applicationRoutes.withdraw, about(application));
    expect(await client.call(jobRoutes.detail, about(job))).toMatchObject({ applicantCount: 0 });
    await applyTo(caregiver, job);
    await client.call(applicationRoutes.decline, about(application));
    expect(await kindsToldTo(caregiver)).toEqual(['application_declined']);
    await expect(applyTo(caregiver, job)).rejects.toMatchObject({ code: 'application_declined' });
    await expect(
      caregiver.call(applicationRoutes.withdraw, about(application))
    ).rejects.toMatchObject({ status: 409 });
  });

  test("nobody else can read or change a client's job or a caregiver's application", async () => {
    const [{ job }, caregiver, stranger, rival] = await Promise.all([
      openJob(),
      newFreeCaregiver(stack),
      newClient(stack),
      newFreeCaregiver(stack),
    ]);
    const application = await applyTo(caregiver, job);
    for (const attempt of [
      () => stranger.call(jobRoutes.detail, about(job)),
      () => stranger.call(jobRoutes.close, about(job)),
      () => applicantsOf(stranger, job),
      () => invite(stranger, job, rival),
      () => stranger.call(applicationRoutes.decline, about(application)),
      () => rival.call(applicationRoutes.withdraw, about(application)),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 404 });
    }
  });

  test('closing tells the applicants once and takes no more', async () => {
    const [{ client, job }, early, late] = await Promise.all([
      openJob(),
      newFreeCaregiver(stack),
      newFreeCaregiver(stack),
    ]);
    await applyTo(early, job);
    await client.call(jobRoutes.close, about(job));
    await client.call(jobRoutes.close, about(job));
    expect(await kindsToldTo(early)).toEqual(['job_closed']);
    await expect(applyTo(late, job)).rejects.toMatchObject({ code: 'job_not_open' });
    expect((await client.call(jobRoutes.mine, { query: { show: 'past' } })).items).toHaveLength(1);
  });
});

describe('hiring', () => {
  test('other applicants hear once the booking is paid for, and not before', async () => {
    const [client, chosen, other] = await Promise.all([
      newClient(stack),
      newFreeCaregiver(stack),
      newFreeCaregiver(stack),
    ]);
    const job = await postJob(client, { start: inDays(3) });
    const [first, second] = [await applyTo(chosen, job), await applyTo(other, job)];
    const booking = await client.call(bookingRoutes.accept, about(first));
    await expect(client.call(bookingRoutes.accept, about(second))).rejects.toMatchObject({
      code: 'job_filled',
    });
    await expect(client.call(jobRoutes.close, about(job))).rejects.toThrow('Cancel the booking');
    expect(await kindsToldTo(other)).toEqual([]);

    await addCard(client);
    await client.call(bookingRoutes.authorise, { ...about(booking), body: {} });
    expect(await kindsToldTo(other)).toEqual(['job_filled']);
    expect(await client.call(jobRoutes.detail, about(job))).toMatchObject({
      status: 'filled',
      hire: { bookingId: booking.id, confirmed: true, caregiver: { id: chosen.id } },
    });
    expect(await chosen.call(applicationRoutes.offer, about(job))).toMatchObject({ booked: true });
  });

  test('applicants who heard that a job was filled hear when it opens again', async () => {
    const [client, hired, other] = await Promise.all([
      newClient(stack),
      newFreeCaregiver(stack),
      newFreeCaregiver(stack),
    ]);
    await addCard(client);
    const job = await postJob(client, { start: inDays(5) });
    await applyTo(other, job);
    const booking = await client.call(bookingRoutes.accept, about(await applyTo(hired, job)));
    await client.call(bookingRoutes.authorise, about(booking));
    await cancelSession(hired, booking.sessions[0]);
    expect(await kindsToldTo(other)).toEqual(['job_reopened', 'job_filled']);
  });

  test('an invitation cannot be booked before it is answered', async () => {
    const [{ client, job }, caregiver] = await Promise.all([openJob(), newFreeCaregiver(stack)]);
    const invitation = await invite(client, job, caregiver);
    await expect(client.call(bookingRoutes.accept, about(invitation))).rejects.toThrow(
      "hasn't answered"
    );
  });

  test('a booking left unpaid reopens the job with its applicant', async () => {
    const [client, caregiver] = await Promise.all([newClient(stack), newFreeCaregiver(stack)]);
    const { jobId: id } = await acceptApplicant(client, caregiver, { start: inDays(3) });
    await stack.advance(HOUR_MS);
    expect(await client.call(jobRoutes.detail, about({ id }))).toMatchObject({
      status: 'open',
      applicantCount: 1,
      hire: null,
    });
  });

  test.each([
    ['caregiver', 'open'],
    ['client', 'closed'],
  ])('when the %s cancels, the job is %s', async (side, status) => {
    const [client, caregiver] = await Promise.all([newClient(stack), newFreeCaregiver(stack)]);
    const session = await bookSession(client, caregiver, { start: inDays(3) });
    await cancelSession({ client, caregiver }[side], session, 'rest');
    expect(await client.call(jobRoutes.detail, about({ id: session.jobId }))).toMatchObject({
      status,
      applicantCount: 0,
    });
  });
});

describe('parting ways', () => {
  test('a block hides the job and the application, and stops invitations', async () => {
    const [{ client, job }, caregiver] = await Promise.all([openJob(), newFreeCaregiver(stack)]);
    await applyTo(caregiver, job);
    await blockPerson(caregiver, client.id);
    expect(await applicantsOf(client, job)).toEqual([]);
    expect(await client.call(jobRoutes.detail, about(job))).toMatchObject({ applicantCount: 0 });
    expect((await caregiver.call(applicationRoutes.mine)).items).toEqual([]);
    await expect(caregiver.call(applicationRoutes.offer, about(job))).rejects.toMatchObject({
      status: 404,
    });
    await expect(invite(client, job, caregiver)).rejects.toMatchObject({ status: 404 });
  });

  test('suspension withdraws applications, drops an unpaid booking and closes jobs', async () => {
    const [client, hired, other] = await Promise.all([
      newClient(stack),
      newFreeCaregiver(stack),
      newFreeCaregiver(stack),
    ]);
    const operator = await newOperator(stack);
    const job = { id: (await acceptApplicant(client, hired, { start: inDays(5) })).jobId };
    await suspendMember(operator, hired);
    expect(await client.call(jobRoutes.detail, about(job))).toMatchObject({
      status: 'open',
      applicantCount: 0,
    });

    await client.call(bookingRoutes.accept, about(await applyTo(other, job)));
    await suspendMember(operator, client);
    expect((await other.call(applicationRoutes.offer, about(job))).status).toBe('closed');
  });

  test('applicants hear that a job has closed when its family leaves before paying', async () => {
    const [client, hired, other] = await Promise.all([
      newClient(stack),
      newFreeCaregiver(stack),
      newFreeCaregiver(stack),
    ]);
    const job = await postJob(client, { start: inDays(5) });
    await applyTo(other, job);
    await client.call(bookingRoutes.accept, about(await applyTo(hired, job)));
    await deleteAccount(client);
    expect(await kindsToldTo(other)).toEqual(['job_closed']);
  });

  test("deleting an account closes its jobs and erases the family's details", async () => {
    const address = { ...CLIENT_ADDRESS, street: '9 Quince Row', lat: 43.661234 };
    const dependants = [{ name: 'Ottoline', kind: 'child', ageYears: 2, notes: 'Fears geese' }];
    const [client, caregiver] = await Promise.all([
      newClient(stack, { profile: { address }, dependants }),
      newFreeCaregiver(stack),
    ]);
    const job = await postJob(client, { start: inDays(3), title: 'Mind Ottoline' });
    await invite(client, job, caregiver, 'Ottoline asked for you');
    await deleteAccount(client);

    const { items } = await caregiver.call(applicationRoutes.mine);
    expect(items).toMatchObject([{ job: { status: 'closed', title: 'Babysitting' } }]);
    expect(await tablesHolding(stack, ['Quince', 'Ottoline', 'geese', '43.661234'])).toEqual([]);
  });
});

describe('expiry', () => {
  const statusOf = async (client, job) => (await client.call(jobRoutes.detail, about(job))).status;

  test('an open job expires once it has no session left to start', async () => {
    const start = '2027-03-08T08:00';
    const { client, job } = await openJob({
      start,
      recurrence: { weekdays: [1], until: '2027-03-20' },
    });
    const endless = await postJob(client, { start, recurrence: { weekdays: [1] } });
    await stack.travelTo('2027-03-15T11:59:00Z');
    expect(await client.call(jobRoutes.detail, about(job))).toMatchObject({
      status: 'open',
      quote: { sessions: [{ start: '2027-03-15T12:00:00.000Z' }] },
    });
    await stack.travelTo('2027-03-15T12:00:00Z');
    expect([await statusOf(client, job), await statusOf(client, endless)]).toEqual([
      'expired',
      'open',
    ]);
  });

  test('an expiry that passes while the server is down fires once on restart', async () => {
    const [{ client, job }, caregiver] = await Promise.all([
      openJob({ start: inDays(1) }),
      newFreeCaregiver(stack),
    ]);
    await applyTo(caregiver, job);
    await stack.restart(() => stack.clock.set(inDays(2)));
    await stack.advance(HOUR_MS);
    expect(await statusOf(client, job)).toBe('expired');
    expect(await kindsToldTo(client)).toEqual(['job_expired', 'job_application']);
    expect(await kindsToldTo(caregiver)).toEqual(['job_expired']);
  });
});
