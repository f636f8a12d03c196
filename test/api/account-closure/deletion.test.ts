import * as cast from '@tendnest/dev/cast';
import {
  blockRoutes,
  bookingRoutes,
  closureRoutes,
  DAY_MS,
  earningsRoutes,
  LATE_REASON_DAYS,
  meRoutes,
  MINUTE_MS,
  moneyOperatorRoutes,
  notificationRoutes,
  operatorRoutes,
  sessionRoutes,
  transferOperatorRoutes,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { about, hoursAhead, newPair } from '../../support/bookings';
import { concernsAbout } from '../../support/parties';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await cast.newOperator(stack);

const query = (text, values) => stack.database.manager.query(text, values);
const book = (client, caregiver, hours, details) =>
  cast.bookSession(client, caregiver, { start: hoursAhead(stack, hours), ...details });
const takenFrom = (client) =>
  stack.sandbox.paymentsOf(client.id).reduce((sum, { captured }) => sum + captured, 0);
const askToDelete = (member, agreedCost) =>
  member.call(closureRoutes.deleteAccount, {
    body: { currentPassword: member.password, agreedCost },
  });

describe('the cost comes first', () => {
  test('deleting charges half of a session within 24 hours, once that is agreed', async () => {
    const { client, caregiver } = await newPair(stack);
    const sessions = [await book(client, caregiver, 5), await book(client, caregiver, 30)];
    expect(await client.call(closureRoutes.preview)).toMatchObject({
      sessions: 2,
      lateSessions: 1,
      cost: '30.00',
    });
    for (const agreedCost of [undefined, '29.99']) {
      await expect(askToDelete(client, agreedCost)).rejects.toMatchObject({
        code: 'cost_changed',
        message: expect.stringContaining('30.00'),
      });
    }
    await askToDelete(client, '30.00');
    await stack.settle();
    expect(takenFrom(client)).toBe(3000);
    for (const session of sessions) {
      expect(await cast.readSession(caregiver, session)).toMatchObject({
        status: 'cancelled',
        household: null,
      });
    }
    const { items } = await caregiver.call(notificationRoutes.list);
    expect(items.filter(({ kind }) => kind.includes('cancelled'))).toHaveLength(2);
  });

  test('a caregiver who deletes costs the family nothing, however late', async () => {
    const { client, caregiver } = await newPair(stack);
    await book(client, caregiver, 1);
    await askToDelete(caregiver);
    await stack.settle();
    expect(stack.sandbox.paymentsOf(client.id)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('deleting needs the password, and waits for a session in progress', async () => {
    const { client, caregiver } = await newPair(stack);
    await expect(
      client.call(closureRoutes.deleteAccount, { body: { currentPassword: 'a guess' } })
    ).rejects.toMatchObject({ status: 400 });
    const session = await book(client, caregiver, 1);
    await stack.travelTo(session.start);
    await cast.checkIn(caregiver, session);
    for (const member of [client, caregiver]) {
      await expect(askToDelete(member)).rejects.toMatchObject({ code: 'session_in_progress' });
      expect((await member.call(meRoutes.read)).email).toBe(member.email);
    }
    await cast.checkOut(caregiver, session);
    await askToDelete(client);
  });

  test('a caregiver is offered payout setup, and is paid after leaving or shown to operators', async () => {
    const { client, caregiver } = await newPair(stack);
    await cast.completeSession(stack, caregiver, await book(client, caregiver, 1));
    expect(await caregiver.call(closureRoutes.preview)).toMatchObject({
      owedToMember: '54.00',
      needsPayoutAccount: true,
    });
    await cast.setUpPayouts(caregiver);
    expect((await caregiver.call(closureRoutes.preview)).needsPayoutAccount).toBe(false);
    await askToDelete(caregiver);
    const bankDetails = () => query('SELECT FROM payout_accounts WHERE id = $1', [caregiver.id]);
    await stack.advance(DAY_MS);
    expect(await bankDetails()).toHaveLength(1);
    await stack.advance(3 * DAY_MS);
    expect(
      await query('SELECT amount, state FROM payouts WHERE payee_id = $1', [caregiver.id])
    ).toEqual([{ amount: 5400, state: 'done' }]);
    expect(await bankDetails()).toHaveLength(0);
    expect(await concernsAbout(operator, caregiver)).toEqual([]);

    const [payout] = await query('SELECT id FROM payouts WHERE payee_id = $1', [caregiver.id]);
    await operator.call(
      transferOperatorRoutes.closePayout,
      about(payout, { outcome: 'returned', reason: 'Account closed.' })
    );
    expect(await concernsAbout(operator, caregiver)).toMatchObject([
      { kind: 'unclaimed', amount: '54.00' },
    ]);
  });

  test('payout setup is offered until it is finished, also for pay that is held back', async () => {
    const { client, caregiver } = await newPair(stack);
    const session = await book(client, caregiver, 1);
    await stack.travelTo(session.start);
    await cast.checkIn(caregiver, session);
    await cast.openDispute(client, session);
    await cast.checkOut(caregiver, session);
    await caregiver.call(earningsRoutes.setupLink);
    expect(await caregiver.call(closureRoutes.preview)).toMatchObject({
      owedToMember: '54.00',
      needsPayoutAccount: true,
    });
  });

  test('earnings left behind wait for an operator, who records them as settled once', async () => {
    const { client, caregiver } = await newPair(stack);
    const session = await book(client, caregiver, 1);
    await cast.completeSession(stack, caregiver, session);
    await stack.advance(2 * DAY_MS);
    await cast.completeSession(stack, caregiver, await book(client, caregiver, 1));
    await askToDelete(caregiver);
    expect(await concernsAbout(operator, caregiver)).toMatchObject([
      { kind: 'unclaimed', amount: '54.00' },
    ]);
    await stack.advance(2 * DAY_MS);
    await operator.call(
      sessionRoutes.refund,
      about(session, { amount: '10.00', reason: 'She left early.' })
    );
    const [concern] = await concernsAbout(operator, caregiver);
    expect(concern.amount).toBe('99.00');

    await Promise.allSettled(
      [1, 2].map(() =>
        operator.call(moneyOperatorRoutes.settle, about(concern, { reason: 'Paid by cheque.' }))
      )
    );
    expect(await concernsAbout(operator, caregiver)).toEqual([]);
    expect(
      await query(
        'SELECT account, -sum(amount) AS cents FROM ledger_lines WHERE member_id = $1 GROUP BY 1 HAVING sum(amount) <> 0',
        [caregiver.id]
      )
    ).toEqual([{ account: 'paid_out', cents: 9900 }]);

    await stack.advance((LATE_REASON_DAYS + 1) * DAY_MS);
    const log = await operator.call(operatorRoutes.auditLog, {
      query: { subjectId: caregiver.id },
    });
    expect(log.items.map(({ summary }) => summary).sort()).toEqual([
      "Refunded $10.00. The reason was erased with a member's account.",
      'Settled $99.00 of unclaimed earnings: Paid by cheque.',
    ]);
  });

  test('blocking shows no more of a name than the caller could already see', async () => {
    const { client, caregiver } = await newPair(stack);
    const seenBy = async (member, person) =>
      (await member.call(blockRoutes.read, about(person))).person.displayName;
    const unlisted = await cast.newMember(stack, { role: 'caregiver' });
    for (const [member, stranger] of [
      [caregiver, client],
      [client, unlisted],
    ]) {
      await expect(seenBy(member, stranger)).rejects.toMatchObject({ status: 404 });
      await expect(cast.blockPerson(member, stranger.id)).rejects.toMatchObject({ status: 404 });
    }

    const job = await cast.postJob(client, { start: hoursAhead(stack, 72) });
    await cast.blockPerson(caregiver, client.id);
    expect(await seenBy(caregiver, client)).toBe('Dana W.');
    expect((await caregiver.call(blockRoutes.list)).items).toMatchObject([
      { displayName: 'Dana W.' },
    ]);
    await caregiver.call(blockRoutes.unblock, about(client));
    await cast.applyTo(caregiver, job);
    expect(await seenBy(caregiver, client)).toBe('Dana Whitlock');
  });

  test('blocking cancels that pair’s sessions alone, at the agreed cost, and can be undone', async () => {
    const { client, caregiver } = await newPair(stack);
    const { caregiver: another, client: neighbour } = await newPair(stack);
    const [ended, kept] = [await book(client, caregiver, 5), await book(client, another, 10)];
    const block = ({ id }, agreedCost) =>
      client.call(blockRoutes.block, { params: { id }, body: { agreedCost } });
    await expect(block(caregiver, '0.00')).rejects.toMatchObject({ code: 'cost_changed' });
    for (const person of [client, neighbour])
      await expect(block(person)).rejects.toMatchObject({ status: 404 });

    await Promise.all([block(caregiver, '30.00'), block(caregiver, '30.00')]);
    await stack.settle();
    expect(takenFrom(client)).toBe(3000);
    expect(await cast.readSession(caregiver, ended)).toMatchObject({
      status: 'cancelled',
      description: '',
      household: null,
    });
    expect((await cast.readSession(client, kept)).status).toBe('scheduled');
    expect((await client.call(blockRoutes.list)).items).toMatchObject([{ id: caregiver.id }]);
    expect((await caregiver.call(blockRoutes.list)).items).toEqual([]);

    await caregiver.call(blockRoutes.unblock, { params: { id: client.id } });
    await expect(cast.sendMessage(caregiver, client, 'Hello?')).rejects.toThrow();
    await client.call(blockRoutes.unblock, { params: { id: caregiver.id } });
    expect((await cast.sendMessage(caregiver, client, 'Hello')).text).toBe('Hello');
  });
});

describe.each([
  ['the family blocks', ({ client, caregiver }) => cast.blockPerson(client, caregiver.id)],
  ['the caregiver blocks', ({ client, caregiver }) => cast.blockPerson(caregiver, client.id)],
  ['the family is suspended', ({ client }) => cast.suspendMember(operator, client)],
  ['the caregiver is suspended', ({ caregiver }) => cast.suspendMember(operator, caregiver)],
  ['the family leaves', ({ client }) => cast.deleteAccount(client)],
  ['the caregiver leaves', ({ caregiver }) => cast.deleteAccount(caregiver)],
])('when %s', (_, part) => {
  test('a payment and a quick-care acceptance racing it leave no booking and no hold', async () => {
    const { client, caregiver } = await newPair(stack);
    const booking = await cast.acceptApplicant(client, caregiver, { start: hoursAhead(stack, 72) });
    const request = await cast.requestQuickCare(client);
    const racing = Promise.allSettled([
      client.call(bookingRoutes.authorise, about(booking)),
      cast.acceptQuickCare(caregiver, request),
    ]);
    await part({ client, caregiver });
    expect((await racing).filter(({ reason }) => reason?.status >= 500)).toEqual([]);

    // A request that nobody took waits out its half hour.
    await stack.advance(30 * MINUTE_MS);
    expect(
      await query("SELECT status FROM bookings WHERE client_id = $1 AND status <> 'cancelled'", [
        client.id,
      ])
    ).toEqual([]);
    expect(await query('SELECT FROM reserved_time WHERE client_id = $1', [client.id])).toEqual([]);
    expect(stack.sandbox.paymentsOf(client.id).map(({ status }) => status)).not.toContain(
      'requires_capture'
    );
  });
});

test('a deleted account cannot sign in, and its email is free again', async () => {
  const member = await cast.newMember(stack);
  await askToDelete(member);
  await expect(member.call(meRoutes.read)).rejects.toMatchObject({ status: 401 });
  await expect(member.newLogin()).rejects.toMatchObject({ code: 'wrong_credentials' });
  expect((await cast.newMember(stack, { email: member.email })).id).not.toBe(member.id);
});
