import {
  ACCOUNT_HOLDER,
  closeDoubtfulPayouts,
  confirmEmail,
  deleteAccount,
  enterBankAccount,
  newMember,
  newOperator,
  openDispute,
  setUpPayouts,
} from '@tendnest/dev/cast';
import { TEST_BANK_ACCOUNTS } from '@tendnest/dev/sandbox';
import {
  DAY_MS,
  earningsRoutes,
  HOUR_MS,
  meRoutes,
  MINUTE_MS,
  moneyOperatorRoutes,
  operatorRoutes,
  paymentRoutes,
  routeUrl,
  sessionRoutes,
} from '@tendnest/shared';
import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { afterEach, describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';
import { noticesOf } from '../../support/bookings';
import { kindsOf, parties } from '../../support/parties';

const stack = await stackForFile();
const { sandbox } = stack;
const operator = await newOperator(stack);
afterEach(() => sandbox.calm());

async function refund({ id }, amount) {
  await operator.call(sessionRoutes.refund, {
    params: { id },
    body: { amount, reason: 'Goodwill' },
  });
  await stack.settle();
}

async function retry([{ id }]) {
  await operator.call(moneyOperatorRoutes.retry, { params: { id } });
  await stack.settle();
}

describe('payouts', () => {
  test('earnings go from upcoming to pending, and are paid once, 48 hours after the end', async () => {
    const { caregiver, book, finish, earnings, payouts } = await parties(stack);
    await setUpPayouts(caregiver);
    const later = await book(90, { rate: '21.45', durationMin: 90 });
    const done = await finish();
    expect(await earnings()).toMatchObject({ upcoming: '28.96', pending: '54.00', paid: '0.00' });
    expect(
      (await caregiver.call(earningsRoutes.sessions, { query: { upcoming: true } })).items
    ).toMatchObject([{ reference: later.id, amount: '32.18', fee: '3.22', secured: true }]);

    sandbox.loseWebhooks();
    sandbox.next('payout', 'dropReply');
    await stack.advance(48 * HOUR_MS - 1);
    expect(payouts()).toEqual([]);
    await stack.advance(1);
    expect((await caregiver.call(earningsRoutes.sessions)).items).toMatchObject([
      { reference: done.id, stage: 'released', payoutDueAt: stack.clock.now().toISOString() },
    ]);
    expect(await earnings()).toMatchObject({ pending: '0.00', sending: '54.00' });
    await stack.advance(MINUTE_MS);
    expect(payouts()).toEqual([[5400, 'success']]);
    expect(await earnings()).toMatchObject({ sending: '0.00', paid: '54.00' });
    expect((await caregiver.call(earningsRoutes.payouts)).items).toMatchObject([
      { amount: '54.00', status: 'paid', bankLast4: '6789' },
    ]);
  });

  test('they accrue with no account, return when a payout fails, and go out on new details', async () => {
    const { caregiver, finish, earnings, payouts, concerns } = await parties(stack);
    await finish();
    await finish();
    await stack.advance(3 * DAY_MS);
    expect(await earnings()).toMatchObject({ available: '108.00', payoutStatus: 'none' });

    await setUpPayouts(caregiver, 'closed');
    await stack.advance(DAY_MS);
    await closeDoubtfulPayouts(operator, sandbox);
    expect(await earnings()).toMatchObject({
      available: '108.00',
      payoutStatus: 'pending',
      payoutProblem: expect.stringContaining('Enter your bank details again'),
    });
    expect(await concerns(operator)).toMatchObject([{ kind: 'failed_payout', amount: '108.00' }]);
    expect(await noticesOf(caregiver, 'payout_failed')).toHaveLength(1);

    await setUpPayouts(caregiver);
    await stack.settle();
    expect(payouts()).toEqual([
      [10800, 'failed'],
      [10800, 'success'],
    ]);
    expect(await earnings()).toMatchObject({
      available: '0.00',
      paid: '108.00',
      payoutStatus: 'active',
    });
    expect(await concerns(operator)).toEqual([]);
    expect(await noticesOf(caregiver, 'payout_account_changed')).toHaveLength(2);
  });

  test('a refund after the payout comes off later earnings', async () => {
    const { caregiver, finish, earnings, payouts } = await parties(stack);
    await setUpPayouts(caregiver);
    const session = await finish();
    await stack.advance(2 * DAY_MS);
    await refund(session, '25.00');
    expect((await earnings()).available).toBe('-22.50');
    await finish();
    await stack.advance(2 * DAY_MS);
    expect(payouts()).toEqual([
      [5400, 'success'],
      [3150, 'success'],
    ]);
  });

  test('disputed earnings are frozen past their payout date', async () => {
    const { client, caregiver, finish, earnings, payouts } = await parties(stack);
    await setUpPayouts(caregiver);
    await openDispute(client, await finish());
    await stack.advance(3 * DAY_MS);
    expect(await earnings()).toMatchObject({ pending: '0.00', frozen: '54.00' });
    expect(payouts()).toEqual([]);
  });
});

describe('the payout page', () => {
  const submit = (url, fields) => fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  const TYPED = {
    ...ACCOUNT_HOLDER,
    region: ' n.y. ',
    firstName: 'Zoë "Z" <b>Hart',
    routingNumber: '110 000 000',
    accountNumber: ' 0001-2345-6789 ',
  };

  test('it keeps what was typed through a mistake and an outage, works once, and stores four digits', async () => {
    const caregiver = await newMember(stack, { role: 'caregiver' });
    const { url } = await caregiver.call(earningsRoutes.setupLink);
    expect((await caregiver.call(earningsRoutes.summary)).payoutStatus).toBe('pending');

    const mistyped = await submit(url, {
      ...TYPED,
      routingNumber: '110000001',
      region: 'New York',
    });
    expect(mistyped.status).toBe(400);
    const page = await mistyped.text();
    expect(page).toContain('Check the routing number');
    expect(page).toContain('two letters of your state');
    expect(page).toContain('value="Zoë &quot;Z&quot; &lt;b&gt;Hart"');
    sandbox.down = true;
    expect((await submit(url, TYPED)).status).toBe(503);
    sandbox.calm();

    expect(await (await submit(url, TYPED)).text()).toContain('account ending 6789');
    expect((await submit(url, TYPED)).status).toBe(404);
    expect(await caregiver.call(earningsRoutes.summary)).toMatchObject({
      payoutStatus: 'active',
      bankLast4: '6789',
    });
    expect(sandbox.payouts.accountsOf(caregiver.id)).toMatchObject([
      { bank: { country: 'US', address: { first_name: TYPED.firstName, state: 'NY' } } },
    ]);
    const details = [TEST_BANK_ACCOUNTS.works, 'Zoë', TYPED.line1, TYPED.email];
    expect(await tablesHolding(stack, details)).toEqual([]);
  });

  test('a link ends after 20 minutes, or when a newer one is made', async () => {
    const caregiver = await newMember(stack, { role: 'caregiver' });
    const older = await caregiver.call(earningsRoutes.setupLink);
    const newer = await caregiver.call(earningsRoutes.setupLink);
    expect([(await fetch(older.url)).status, (await fetch(newer.url)).status]).toEqual([404, 200]);
    await stack.advance(20 * MINUTE_MS);
    await expect(enterBankAccount(newer.url)).rejects.toThrow('has expired');
    expect((await caregiver.call(earningsRoutes.summary)).payoutStatus).toBe('none');
  });

  test('a new password ends the link, which an intruder may hold', async () => {
    const caregiver = await newMember(stack, { role: 'caregiver' });
    const { url } = await caregiver.call(earningsRoutes.setupLink);
    await caregiver.call(meRoutes.changePassword, {
      body: { currentPassword: caregiver.password, password: 'heron kettle orchard' },
    });
    expect((await submit(url, TYPED)).status).toBe(404);
    expect(sandbox.payouts.accountsOf(caregiver.id)).toEqual([]);
  });
});

test('an operator can charge a debt again, or write it off', async () => {
  const { client, caregiver, finish, concerns, statuses } = await parties(stack, 'captureFails');
  await finish();
  const [debt] = await concerns(operator);
  await retry([debt]);
  expect(statuses()).toEqual(['failed', 'failed', 'failed']);
  await operator.call(moneyOperatorRoutes.writeOff, {
    params: debt,
    body: { reason: 'No answer' },
  });
  expect((await client.call(paymentRoutes.debt)).total).toBe('0.00');
  expect(await concerns(operator)).toEqual([]);
  expect(await noticesOf(caregiver, 'earnings_uncollected')).toHaveLength(1);
});

describe('refunds and chargebacks', () => {
  test('the receipt is mailed, and again with a refund whose reply was lost', async () => {
    const { client, finish, receipt, earnings, atProvider } = await parties(stack);
    await confirmEmail(stack, client);
    const session = await finish();
    sandbox.next('refund', 'dropReply');
    await refund(session, '25.00');
    await stack.advance(MINUTE_MS);
    expect(atProvider()).toMatchObject([{ captured: 6000, refunded: 2500 }]);
    expect((await earnings()).pending).toBe('31.50');
    const shown = await receipt(session);
    expect(kindsOf(shown)).toEqual(['held', 'captured', 'refund_requested', 'refunded']);
    const mails = stack.inbox
      .messagesTo(client.email)
      .filter(({ text }) => text.includes(shown.number));
    expect(mails.map(({ text }) => /Total paid: (.*)/.exec(text)[1])).toEqual(['$60.00', '$35.00']);
  });

  test('a failed refund holds the earnings back until an operator sends it again', async () => {
    const { finish, earnings, concerns, atProvider } = await parties(stack);
    const session = await finish();
    sandbox.next('refund', 'decline');
    await expect(refund(session, '25.00')).rejects.toMatchObject({ code: 'refund_refused' });
    await stack.advance(3 * DAY_MS);
    expect(await earnings()).toMatchObject({ pending: '31.50', available: '0.00' });
    expect(await concerns(operator)).toMatchObject([{ kind: 'failed_refund', amount: '25.00' }]);
    await retry(await concerns(operator));
    expect(atProvider()).toMatchObject([{ refunded: 2500 }]);
    expect(await earnings()).toMatchObject({ pending: '0.00', available: '31.50' });
    expect(await concerns(operator)).toEqual([]);
  });

  test.each([
    ['won', '54.00', 'captured'],
    ['lost', '0.00', 'refunded'],
  ])(
    'a chargeback freezes the earnings and refuses refunds until it is %s',
    async (result, available, status) => {
      const { finish, earnings, concerns, atProvider, receipt } = await parties(stack);
      const session = await finish();
      const [{ id }] = atProvider();
      sandbox.loseWebhooks();
      await sandbox.openChargeback(id);
      await stack.advance(3 * DAY_MS);
      expect(await earnings()).toMatchObject({ frozen: '54.00', available: '0.00' });
      expect(await concerns(operator)).toMatchObject([{ kind: 'chargeback' }]);
      await expect(refund(session, '5.00')).rejects.toMatchObject({ code: 'chargeback_open' });

      sandbox.calm();
      await sandbox.closeChargeback(id, result);
      await stack.settle();
      expect(await earnings()).toMatchObject({ frozen: '0.00', available });
      expect((await receipt(session)).status).toBe(status);
      expect(await concerns(operator)).toEqual([]);
    }
  );

  test('a chargeback on top of a refund costs the caregiver no more than they earned', async () => {
    const { finish, earnings, atProvider } = await parties(stack);
    await refund(await finish(), '25.00');
    await sandbox.closeChargeback(atProvider()[0].id, 'lost');
    await stack.settle();
    expect(await earnings()).toMatchObject({ pending: '0.00', frozen: '0.00', available: '0.00' });
    const today = stack.clock.now().toISOString().slice(0, 10);
    const query = { from: today, to: today, limit: 2 };
    const first = await operator.call(moneyOperatorRoutes.ledger, { query });
    const second = await operator.call(moneyOperatorRoutes.ledger, {
      query: { ...query, cursor: first.nextCursor },
    });
    expect(
      [...first.items, ...second.items].map(({ account, amount }) => [account, amount])
    ).toEqual([
      ['pending', '31.50'],
      ['fees', '3.50'],
      ['losses', '25.00'],
      ['collected', '-60.00'],
    ]);
  });

  test('a refund made at the provider is booked and shown to operators', async () => {
    const { finish, earnings, atProvider, concerns } = await parties(stack);
    await finish();
    sandbox.transfers.refund({
      refund_id: 'ref_by_hand',
      payment_id: atProvider()[0].id,
      amount: 1000,
    });
    await sandbox.webhooks.delivered();
    await stack.settle();
    expect((await earnings()).pending).toBe('45.00');
    expect(await concerns(operator)).toMatchObject([
      { kind: 'difference', detail: expect.stringContaining('10.00') },
    ]);
    await retry(await concerns(operator));
    expect(await concerns(operator)).toEqual([]);
    expect((await operator.call(operatorRoutes.auditLog)).items[0].summary).toContain('difference');
  });
});

test('history pages from the newest, and a receipt is only for its payer', async () => {
  const { client, finish } = await parties(stack);
  const sessions = [await finish(), await finish(), await finish()];
  const first = await client.call(paymentRoutes.history, { query: { limit: 2 } });
  const rest = await client.call(paymentRoutes.history, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ reference }) => reference)).toEqual(
    sessions.map(({ id }) => id).reverse()
  );
  const stranger = await newMember(stack, { role: 'client' });
  for (const route of [paymentRoutes.receipt, paymentRoutes.check, paymentRoutes.retry]) {
    await expect(stranger.call(route, { params: { id: sessions[0].id } })).rejects.toMatchObject({
      status: 404,
    });
  }
});

test('after deletion the last payout still goes out, and then payment details are erased', async () => {
  const { client, caregiver, finish, payouts } = await parties(stack);
  await setUpPayouts(caregiver);
  await finish();
  const methods = [
    ...sandbox.vault.methodsOf(client.id),
    ...sandbox.payouts.accountsOf(caregiver.id),
  ];
  const methodIds = methods.map(({ id }) => id);
  await deleteAccount(client);
  await deleteAccount(caregiver);
  await stack.advance(12 * DAY_MS);
  expect(payouts()).toEqual([[5400, 'success']]);
  expect(await tablesHolding(stack, methodIds)).toEqual([]);
  expect(methods.map(({ customerId }) => sandbox.books.customers.get(customerId).erased)).toEqual([
    true,
    true,
  ]);
});

describe('the ledger', () => {
  test('the database refuses to change it or to unbalance it', async () => {
    await expect(stack.database.rows(sql`UPDATE ledger_lines SET amount = 1`)).rejects.toThrow(
      'append-only'
    );
    await expect(stack.database.rows(sql`DELETE FROM ledger_lines`)).rejects.toThrow('append-only');
    const lonelyLine = sql`
      INSERT INTO ledger_lines (entry_id, line, at, kind, account, amount)
      VALUES (${randomUUID()}, 1, ${stack.clock.now()}, 'capture', 'fees', 1)`;
    await expect(stack.database.transaction((tx) => tx.rows(lonelyLine))).rejects.toThrow(
      'does not balance'
    );
  });

  test('a long export has every line once, even when all share one instant', async () => {
    await stack.database.rows(sql`
      INSERT INTO ledger_lines (entry_id, line, at, kind, account, amount)
      SELECT md5(entry::text)::uuid, line, '2026-06-30T23:59:59Z', 'Capture', 'fees', (ARRAY[2, -1, -1])[line] * entry
      FROM generate_series(1, 700) entry, generate_series(1, 3) line`);
    const query = { from: '2026-06-30', to: '2026-06-30' };
    const response = await operator.fetch(routeUrl(moneyOperatorRoutes.ledgerExport, { query }));
    const lines = parse(await response.text(), { columns: true });
    expect(lines).toHaveLength(2100);
    expect(new Set(lines.map(({ Entry }) => Entry)).size).toBe(700);
  });

  test("its export balances, equals the provider's books, and runs no formula", async () => {
    const { client, finish } = await parties(stack, 'works', { displayName: '=SUM(1,"2") Núñez' });
    await finish();
    const query = { from: '2027-01-01', to: '2028-01-01' };
    const response = await operator.fetch(routeUrl(moneyOperatorRoutes.ledgerExport, { query }));
    expect(response.headers.get('content-type')).toContain('text/csv');
    const lines = parse(await response.text(), { columns: true });
    const balance = (rows) =>
      rows.reduce((sum, row) => sum + Math.round((row.Debit - row.Credit) * 100), 0);
    expect(balance(lines)).toBe(0);
    const atProvider = sandbox.books.customers
      .all()
      .flatMap(({ id }) => sandbox.paymentsOf(id))
      .reduce(
        (sum, { captured, refunded, chargedBack }) => sum + captured - refunded - chargedBack,
        0
      );
    expect(balance(lines.filter(({ Account }) => Account === 'Collected from clients'))).toBe(
      atProvider
    );
    expect(lines.find(({ Member }) => Member === client.id)).toMatchObject({
      'Member name': `'=SUM(1,"2") Núñez`,
      Debit: '60.00',
    });
  });
});
