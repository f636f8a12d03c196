import { randomUUID } from 'node:crypto';
import * as cast from '@tendnest/dev/cast';
import {
  applicationRoutes,
  bookingRoutes,
  cardRoutes,
  HOUR_MS,
  jobRoutes,
  MINUTE_MS,
  moneyOperatorRoutes,
  overviewRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { about, booked, hoursAhead, minutesAfter, newPair } from '../../support/bookings';
import { parties } from '../../support/parties';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
let operator = await cast.newOperator(stack);

/** An operator's sign-in lasts 12 hours. */
async function travelTo(moment) {
  await stack.travelTo(moment);
  operator = await cast.signInOperator(stack, operator.email);
}

describe('by week', () => {
  const read = (query = {}) => operator.call(overviewRoutes.weeks, { query });
  async function counted(query) {
    await read(query);
    await stack.settle();
    return (await read(query)).weeks;
  }
  async function feesInLedger({ firstDay: from, lastDay: to }) {
    const query = { from, to, limit: 100 };
    const { items } = await operator.call(moneyOperatorRoutes.ledger, { query });
    const fees = items.filter(({ account }) => account === 'fees');
    return fees.reduce((sum, { amount }) => sum - Number(amount), 0).toFixed(2);
  }

  test('no week is given before it is counted, and a count stands for five minutes', async () => {
    expect(await read()).toEqual({ weeks: [], countedAt: null, counting: true });
    const countedAt = stack.clock.now().toISOString();
    await stack.advance(4 * MINUTE_MS);
    expect(await read()).toMatchObject({ weeks: { length: 12 }, countedAt, counting: false });
    await stack.advance(MINUTE_MS);
    expect(await read()).toMatchObject({ weeks: { length: 12 }, countedAt, counting: true });
    await stack.settle();
    const now = stack.clock.now().toISOString();
    expect(await read()).toMatchObject({ countedAt: now, counting: false });
  });

  test('two weeks of a story have its figures, and the fees are those of the ledger', async () => {
    const [regular, keen, slow] = [
      await parties(stack),
      await parties(stack),
      await parties(stack),
    ];
    const attended = await regular.finish();
    const unwanted = await cast.postJob(regular.client, { start: '2027-03-20T18:00' });
    await regular.client.call(jobRoutes.close, about(unwanted));
    // Two bookings before any care are not booking again.
    await cast.cancelSession(keen.client, await keen.book(100));
    await keen.finish({ rate: '30.00' });
    const lingering = await cast.postJob(slow.client, { start: '2027-03-12T18:00' });
    // Never paid for, so it is no booking and the job opens again.
    await cast.acceptApplicant(slow.client, slow.caregiver, { start: '2027-03-11T18:00' });

    await travelTo('2027-03-07T23:59:00Z');
    const firstWeek = {
      firstDay: '2027-03-01',
      lastDay: '2027-03-07',
      bookings: 3,
      fees: '15.00',
      jobsPosted: 6,
      jobsFilled: 3,
      jobsOpen: 2,
      families: 2,
      returningFamilies: 0,
    };
    expect((await counted())[0]).toEqual(firstWeek);

    await travelTo('2027-03-08T00:00:00Z');
    const { client, caregiver } = regular;
    const request = await cast.requestBooking(client, caregiver, { start: '2027-03-12T18:00' });
    await cast.acceptRequest(caregiver, request);
    const application = await cast.applyTo(slow.caregiver, lingering);
    const booking = await slow.client.call(bookingRoutes.accept, about(application));
    await slow.client.call(bookingRoutes.authorise, about(booking));
    const refund = { amount: '20.00', reason: 'An hour short.', requestId: randomUUID() };
    await operator.call(sessionRoutes.refund, about(attended, refund));

    await stack.advance(HOUR_MS);
    const weeks = (await counted()).slice(0, 3);
    expect(weeks).toMatchObject([
      { bookings: 2, fees: '-2.00', jobsPosted: 0, families: 2, returningFamilies: 1 },
      { ...firstWeek, jobsFilled: 4, jobsOpen: 1 },
      { firstDay: '2027-02-22', bookings: 0, fees: '0.00', families: 0 },
    ]);
    for (const week of weeks) expect(week.fees).toBe(await feesInLedger(week));
    expect((await counted({ firstWeekday: 2 })).slice(0, 2)).toMatchObject([
      { firstDay: '2027-03-02', lastDay: '2027-03-08', bookings: 2 },
      { firstDay: '2027-02-23', lastDay: '2027-03-01', bookings: 3 },
    ]);
  });
});

describe('now', () => {
  const NOTHING = { live: [], missed: [], unsecured: [], requests: [], jobs: [] };
  const pageOf = (list, query = {}) =>
    operator.call(
      ['requests', 'jobs'].includes(list) ? overviewRoutes.jobs : overviewRoutes.sessions,
      {
        query: { list, ...query },
      }
    );

  /** Reads each list a row at a time, so that its order, paging and count are all held. */
  async function expectListed(expected) {
    const counts = await operator.call(overviewRoutes.counts);
    for (const [list, rows] of Object.entries({ ...NOTHING, ...expected })) {
      const ids = [];
      let cursor;
      do {
        const page = await pageOf(list, { limit: 1, cursor });
        ids.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      } while (cursor);
      expect([counts[list], ids], list).toEqual([rows.length, rows.map(({ id }) => id)]);
    }
  }

  test('a session is live from check-in to check-out, and missed until a day after its end', async () => {
    await travelTo('2027-03-22T15:00:00Z');
    const [prompt, late, absent, dropped] = [
      await booked(stack, { hours: 1, durationMin: 120 }),
      await booked(stack, { hours: 1, durationMin: 150 }),
      await booked(stack, { hours: 1, durationMin: 180 }),
      await booked(stack, { hours: 1, durationMin: 210 }),
    ];
    await stack.travelTo(prompt.session.start);
    await expectListed({});
    await cast.checkIn(prompt.caregiver, prompt.session);
    await stack.advance(30 * MINUTE_MS);
    const missed = [dropped.session, absent.session];
    await expectListed({ live: [prompt.session], missed: [...missed, late.session] });
    expect((await pageOf('live')).items).toMatchObject([
      {
        bookingId: prompt.session.bookingId,
        client: { id: prompt.client.id },
        caregiver: { id: prompt.caregiver.id },
        town: 'Portland',
        checkInAt: prompt.session.start,
      },
    ]);

    await cast.checkIn(late.caregiver, late.session);
    await cast.cancelSession(dropped.client, dropped.session);
    await expectListed({ live: [prompt.session, late.session], missed });
    await stack.travelTo(prompt.session.end);
    for (const { caregiver, session } of [prompt, late]) await cast.checkOut(caregiver, session);
    await travelTo(minutesAfter(absent.session.end, 24 * 60 - 1));
    await expectListed({ missed });
    await stack.advance(MINUTE_MS);
    await expectListed({ missed: [dropped.session] });
    await stack.advance(HOUR_MS);
  });

  test('a session is unsecured from when its hold is due until it has one, or is cancelled', async () => {
    const payWith = async (client, card) =>
      client.call(cardRoutes.makeDefault, about(await cast.addCard(client, card)));
    const failing = async (hours) => {
      const made = await booked(stack, { hours });
      await payWith(made.client, 'declines');
      return made;
    };
    const [mended, lost] = [await failing(240), await failing(241)];
    await booked(stack, { hours: 240 });
    await travelTo(minutesAfter(mended.session.start, -48 * 60 - 1));
    await expectListed({});
    await stack.advance(2 * HOUR_MS);
    await cast.acceptApplicant(lost.client, lost.caregiver, { start: hoursAhead(stack, 2) });
    await expectListed({ unsecured: [mended.session, lost.session] });
    await payWith(mended.client, 'alsoWorks');
    await stack.settle();
    await expectListed({ unsecured: [lost.session] });
    await travelTo(hoursAhead(stack, 24));
    await expectListed({});
  });

  test('a request waits until it is answered or lapses, and a job until anyone applies', async () => {
    const { client, caregiver } = await newPair(stack);
    const request = await cast.requestBooking(client, caregiver, { start: hoursAhead(stack, 72) });
    const quickCare = await cast.requestQuickCare(client);
    const later = await cast.postJob(client, { start: hoursAhead(stack, 120) });
    const sooner = await cast.postJob(client, { start: hoursAhead(stack, 96) });
    await cast.invite(client, later, caregiver);
    await stack.settle();
    await expectListed({ requests: [quickCare, request], jobs: [sooner, later] });

    const open = (job) => operator.call(overviewRoutes.job, about(job));
    expect(await open(request)).toMatchObject({ direct: true, asked: { id: caregiver.id } });
    expect(await open(later)).toMatchObject({ asked: null, invitations: 1, applications: 0 });
    expect(JSON.stringify(await open(later))).not.toContain(client.address.street);
    await expect(open(client)).rejects.toMatchObject({ status: 404 });

    const { bookingId } = await cast.acceptRequest(caregiver, request);
    expect(await open(request)).toMatchObject({ status: 'filled', bookingId });
    await caregiver.call(applicationRoutes.withdraw, about(await cast.applyTo(caregiver, sooner)));
    await stack.advance(2 * HOUR_MS);
    await expectListed({ jobs: [later] });
    await cast.suspendMember(operator, client);
    await expectListed({});
  });

  test('a count stops at 200', async () => {
    const { client } = await newPair(stack, null);
    const { id } = await cast.postJob(client, { start: hoursAhead(stack, 96) });
    await stack.database.manager.query(
      `INSERT INTO jobs SELECT copy.* FROM jobs j, generate_series(1, 210) n,
        jsonb_populate_record(j, jsonb_build_object('id', md5(n::text)::uuid)) copy WHERE j.id = $1`,
      [id]
    );
    expect(await operator.call(overviewRoutes.counts)).toMatchObject({ jobs: 200 });
  });
});
