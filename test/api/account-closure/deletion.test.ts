import * as cast from '@tendnest/dev/cast';
import {
  blockRoutes,
  closureRoutes,
  DAY_MS,
  HOUR_MS,
  meRoutes,
  notificationRoutes,
  shifted,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

const inHours = (hours) => shifted(stack.clock.now(), hours * HOUR_MS);
const query = (text, values) => stack.database.manager.query(text, values);
const book = (client, caregiver, hours, details) =>
  cast.bookSession(stack, client, caregiver, { start: inHours(hours), ...details });
const takenFrom = (client) =>
  stack.sandbox.paymentsOf(client.id).reduce((sum, { captured }) => sum + captured, 0);
const askToDelete = (member, agreedCost) =>
  member.call(closureRoutes.deleteAccount, {
    body: { currentPassword: member.password, agreedCost },
  });

async function newPair(clientDetails, caregiverDetails) {
  const client = await cast.newClient(stack, clientDetails);
  const caregiver = await cast.newCaregiver(stack, caregiverDetails);
  await cast.setUsualWeek(caregiver);
  return { client, caregiver };
}

describe('the cost comes first', () => {
  test('deleting charges half of a session within 24 hours, once that is agreed', async () => {
    const { client, caregiver } = await newPair();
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
    const { client, caregiver } = await newPair();
    await book(client, caregiver, 1);
    await askToDelete(caregiver);
    await stack.settle();
    expect(stack.sandbox.paymentsOf(client.id)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('deleting needs the password, and waits for a session in progress', async () => {
    const { client, caregiver } = await newPair();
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

  test('a caregiver is offered payout setup, and is still paid after leaving', async () => {
    const { client, caregiver } = await newPair();
    await cast.completeSession(stack, caregiver, await book(client, caregiver, 1));
    expect(await caregiver.call(closureRoutes.preview)).toMatchObject({
      owedToMember: '54.00',
      needsPayoutAccount: true,
    });
    await cast.setUpPayouts(stack, caregiver);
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
  });

  test('blocking cancels that pair’s sessions alone, at the agreed cost, and can be undone', async () => {
    const { client, caregiver } = await newPair();
    const { caregiver: another, client: neighbour } = await newPair();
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

test('a deleted account cannot sign in, and its email is free again', async () => {
  const member = await cast.newMember(stack);
  await askToDelete(member);
  await expect(member.call(meRoutes.read)).rejects.toMatchObject({ status: 401 });
  await expect(member.newLogin()).rejects.toMatchObject({ code: 'wrong_credentials' });
  expect((await cast.newMember(stack, { email: member.email })).id).not.toBe(member.id);
});
