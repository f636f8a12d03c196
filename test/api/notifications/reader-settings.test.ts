import * as cast from '@tendnest/dev/cast';
import { meRoutes, notificationRoutes } from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { atHour, reachablePair } from '../../support/alerts';
import { newPair } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { statementOf } from '../../support/statements';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();

const change = (member, body) => member.call(meRoutes.change, { body });

async function toldOf(member, kind) {
  const { items } = await member.call(notificationRoutes.list);
  return items.find((item) => item.kind === kind).body;
}

describe('a time that the server words', () => {
  test('names its zone only to the side whose phone is elsewhere', async () => {
    const { client, caregiver } = await reachablePair(stack);
    await change(client, { timeZone: 'Europe/London' });
    // Another name for the same clock.
    await change(caregiver, { timeZone: 'America/Toronto' });
    const session = await cast.bookSession(client, caregiver, { start: atHour(stack, 14, 3) });
    await stack.settle();
    const toCaregiver = [caregiver.mails().at(-1).text, caregiver.texts().at(-1).text];
    for (const text of [await toldOf(caregiver, 'booking_confirmed'), ...toCaregiver]) {
      expect(text).toMatch(/at 2:00\sPM\./);
    }

    await cast.cancelSession(caregiver, session);
    await stack.settle();
    const toClient = [client.mails().at(-1).text, client.texts().at(-1).text];
    for (const text of [await toldOf(client, 'session_cancelled'), ...toClient]) {
      expect(text).toMatch(/at 2:00\sPM EST\./);
    }
  });

  test("goes by the home's zone until a phone gives one, in receipts and statements too", async () => {
    const { client, caregiver } = await reachablePair(stack);
    const session = await cast.bookSession(client, caregiver, { start: atHour(stack, 14) });
    await cast.completeSession(stack, caregiver, session);
    await stack.travelTo(atHour(stack, 12, 2));
    await stack.settle();

    expect((await client.call(meRoutes.read)).timeZone).toBe('America/New_York');
    expect(await toldOf(client, 'session_started')).toMatch(/at 2:00\sPM\.$/);
    const receipt = stack.inbox.messagesTo(client.email).find(({ text }) => /When:/.test(text));
    expect(receipt.text).toMatch(/^When: .*2:00\sPM – .*PM$/m);
    expect((await statementOf(client, 2027)).page).toMatch(/2:00\sPM – \S+\sPM</);
    await change(client, { timeZone: 'Europe/London' });
    expect((await statementOf(client, 2027)).page).toMatch(/2:00\sPM – \S+\sPM EST</);
  });

  test('follows the reader in a refusal', async () => {
    const { client, caregiver } = await newPair(stack);
    const session = await cast.bookSession(client, caregiver, { start: atHour(stack, 14, 3) });
    const { start } = await cast.bookSession(client, caregiver, { start: atHour(stack, 14, 4) });
    await change(client, { timeZone: 'Europe/London' });
    await expect(cast.proposeChange(caregiver, session, { start })).rejects.toThrow(/PM would/);
    await expect(cast.proposeChange(client, session, { start })).rejects.toThrow(/PM EST would/);
  });

  test('is worded for each caregiver whom one quick-care request reaches', async () => {
    const [home, away] = await Promise.all([newPair(stack), newPair(stack)]);
    await change(away.caregiver, { timeZone: 'America/Halifax' });
    const start = atHour(stack, 15, 0).toISOString();
    await cast.requestQuickCare(home.client, { start, verifiedOnly: false });
    await stack.settle();
    expect(await toldOf(home.caregiver, 'quick_care_alert')).toMatch(/3:00\sPM\./);
    expect(await toldOf(away.caregiver, 'quick_care_alert')).toMatch(/3:00\sPM EST\./);
  });
});

test("a phone's zone must be a real one, and goes with the account", async () => {
  const member = await cast.newClient(stack);
  for (const timeZone of ['', 'Mars/Olympus', '+05:30']) {
    await expect(change(member, { timeZone })).rejects.toThrow('Name a time zone');
  }
  expect((await change(member, { timeZone: 'asia/tokyo' })).timeZone).toBe('Asia/Tokyo');
  await cast.deleteAccount(member);
  await stack.settle();
  expect(await tablesHolding(stack, ['Asia/Tokyo'])).toEqual([]);
});

test('a refusal is worded in miles for one who chose them, and fields stay in metres', async () => {
  const { client, caregiver } = await newPair(stack);
  const session = await cast.bookSession(client, caregiver, { start: atHour(stack, 14) });
  await stack.travelTo(session.start);
  await expect(cast.checkIn(caregiver, session, 2400)).rejects.toThrow(
    "You're 2.4 km from the address. Move within 200 m"
  );
  await expect(change(caregiver, { distanceUnit: 'leagues' })).rejects.toThrow('Choose km or mi');
  await change(caregiver, { distanceUnit: 'mi' });
  await expect(cast.checkIn(caregiver, session, 2400)).rejects.toThrow(
    "You're 1.5 mi from the address. Move within 656 ft"
  );
  await cast.checkIn(caregiver, session, 50);
  expect((await cast.readSession(caregiver, session)).checkIn.distanceM).toBe(50);
});
