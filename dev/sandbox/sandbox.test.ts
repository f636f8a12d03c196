import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@tendnest/shared';
import { afterAll, expect, test, vi } from 'vitest';
import { MovableClock } from '../clock';
import { startSandbox } from './sandbox';

const clock = new MovableClock(new Date('2027-03-01T15:00:00Z'));
const dataDir = await mkdtemp(join(tmpdir(), 'tendnest-sandbox-'));

async function start() {
  const started = await startSandbox({ clock, dataDir, serverUrl: '' });
  started.loseWebhooks();
  return started;
}

let sandbox = await start();
afterAll(() => sandbox.stop().then(() => rm(dataDir, { recursive: true })));

async function call(path, body?, key = sandbox.apiKey) {
  const response = await fetch(`${sandbox.url}${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'api-key': key, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  return { ...reply, summary: `${response.status} ${reply.error?.code ?? reply.status}` };
}
const summaryOf = async (...request) => (await call(...request)).summary;

const customer_id = 'customer';
await call('/customers', { customer_id });
const card = sandbox.vault.addMethod(customer_id, {
  card: { kind: 'works', month: '12', year: '34' },
});

const hold = (fields = {}) =>
  call('/payments', {
    payment_id: randomUUID(),
    amount: 6000,
    currency: 'USD',
    customer_id,
    customer: { id: customer_id, email: 'dana@example.com' },
    confirm: true,
    capture_method: 'manual',
    recurring_details: { type: 'payment_method_id', data: card.id },
    ...fields,
  });

test.each([
  ['decline', '200 failed'],
  ['blocklist', '200 HE_03'],
  ['processing', '200 processing'],
  ['locked', '422 HE_00'],
  ['challenge', '200 requires_customer_action'],
])('an authorisation that meets %s answers %s', async (mishap, summary) => {
  sandbox.next('authorise', mishap);
  expect((await hold()).summary).toBe(summary);
});

test('repeats and mistakes are answered with their codes, and never replayed', async () => {
  const { payment_id } = await hold();
  const path = `/payments/${payment_id}`;
  expect(await summaryOf(path, undefined, 'wrong key')).toBe('401 IR_01');
  expect(await summaryOf('/payments/unheard-of')).toBe('404 HE_02');
  expect(await summaryOf('/customers', { customer_id })).toBe('400 IR_12');
  expect((await hold({ payment_id })).summary).toBe('400 HE_01');
  expect((await hold({ surprise: true })).summary).toBe('400 IR_06');
  expect(await summaryOf(`${path}/capture`, { amount_to_capture: 6001 })).toBe('422 IR_06');
  expect(await summaryOf(`${path}/capture`, { amount_to_capture: 6000 })).toBe('200 succeeded');
  expect(await summaryOf(`${path}/capture`, { amount_to_capture: 6000 })).toBe('400 IR_14');

  const refund = { refund_id: 'refund', payment_id, amount: 1000 };
  expect(await summaryOf('/refunds', { ...refund, amount: 6001 })).toBe('400 IR_13');
  expect(await summaryOf('/refunds', refund)).toBe('200 succeeded');
  expect(await summaryOf('/refunds', refund)).toBe('400 HE_01');

  const cancel = `/payments/${(await hold()).payment_id}/cancel`;
  expect(await summaryOf(cancel, {})).toBe('200 cancelled');
  expect(await summaryOf(cancel, {})).toBe('400 IR_16');
});

test('a partial capture is final, and voiding it returns no money', async () => {
  const { payment_id } = await hold();
  const path = `/payments/${payment_id}`;
  expect(await call(`${path}/capture`, { amount_to_capture: 3000 })).toMatchObject({
    status: 'partially_captured',
    amount_capturable: 0,
    amount_received: null,
  });
  expect(await summaryOf(`${path}/capture`, { amount_to_capture: 3000 })).toBe('400 IR_14');
  expect(await summaryOf(`${path}/cancel`, {})).toBe('200 cancelled');
  expect(sandbox.payments.find(payment_id).captured).toBe(3000);
});

test('a bank that wants approval declines a payment whose payer is away', async () => {
  sandbox.next('authorise', 'challenge');
  expect(await hold({ off_session: true })).toMatchObject({
    status: 'failed',
    error_code: 'authentication_required',
  });
});

test('a card is read by its id and left out of the list, and paying needs an email', async () => {
  expect((await call(`/payment_methods/${card.id}`)).card.last4_digits).toBe('4242');
  const listed = await call(`/customers/${customer_id}/payment_methods`);
  expect(listed.customer_payment_methods.filter((method) => method.card)).toEqual([]);

  await call('/customers', { customer_id: 'nameless' });
  const { id } = sandbox.vault.addMethod('nameless', { card: card.card });
  const recurring_details = { type: 'payment_method_id', data: id };
  const reply = await hold({ customer_id: 'nameless', customer: undefined, recurring_details });
  expect(reply.summary).toBe('400 IR_04');
});

test('unless told otherwise, a page offers wallets and closes after 15 minutes', async () => {
  const page = { confirm: false, payment_link: true, return_url: sandbox.url, amount: 0 };
  const { link } = (await hold(page)).payment_link;
  expect(await (await fetch(link)).text()).toContain('Use a wallet');
  clock.set(new Date(clock.now().getTime() + HOUR_MS / 4));
  expect((await fetch(link)).status).toBe(410);
});

test.each([
  ['capture', 'capture'],
  ['void', 'cancel'],
])("a processor's refusal of a %s fails the payment", async (operation, action) => {
  const { payment_id } = await hold();
  sandbox.next(operation, 'decline');
  expect(await summaryOf(`/payments/${payment_id}/${action}`, { amount_to_capture: 1 })).toBe(
    '200 failed'
  );
});

test('it can stall, and succeed while dropping the reply', async () => {
  const waiting = vi.spyOn(sandbox.mishaps, 'untilResumed');
  sandbox.next('authorise', 'stall');
  const stalled = hold({ payment_id: 'stalled' });
  await vi.waitFor(() => expect(waiting).toHaveBeenCalled(), 10_000);
  expect(await summaryOf('/payments/stalled')).toBe('404 HE_02');
  await sandbox.resume();
  expect((await stalled).summary).toBe('200 requires_capture');

  sandbox.next('authorise', 'dropReply');
  await expect(hold({ payment_id: 'dropped' })).rejects.toThrow('fetch failed');
  expect(await summaryOf('/payments/dropped')).toBe('200 requires_capture');
});

test('a hold outlives a restart, and lapses unannounced after 114 hours', async () => {
  const path = `/payments/${(await hold()).payment_id}`;
  await sandbox.stop();
  sandbox = await start();
  expect(await call(path)).toMatchObject({ status: 'requires_capture', capture_before: null });
  clock.set(new Date(clock.now().getTime() + 114 * HOUR_MS));
  expect(await summaryOf(path)).toBe('200 requires_capture');
  expect(await summaryOf(`${path}/capture`, { amount_to_capture: 6000 })).toBe('200 failed');
});

const address = {
  first_name: 'Ada',
  last_name: 'Lind',
  line1: '1 Elm St',
  city: 'Troy',
  state: 'NY',
  zip: '12180',
  country: 'US',
};

async function payOut(payee, bank = {}) {
  await call('/customers', { customer_id: payee, name: 'Ada Lind', email: 'ada@example.com' });
  const method = sandbox.vault.addMethod(payee, {
    bank: { address, country: 'US', currency: 'USD', ...bank },
  });
  const request = {
    payout_id: randomUUID(),
    amount: 100,
    currency: 'USD',
    customer_id: payee,
    payout_type: 'bank',
    payout_method_id: method.id,
    confirm: true,
    auto_fulfill: true,
  };
  return {
    request,
    path: `/payouts/${request.payout_id}`,
    summary: await summaryOf('/payouts/create', request),
  };
}

test.each([
  [{ address: undefined }, '400 IR_04'],
  [{ country: undefined }, '400 IR_04'],
  [{ currency: 'EUR' }, '400 IR_19'],
])(
  'a payout to an account with %o is rejected, and stays until cancelled',
  async (bank, answer) => {
    const { summary, path } = await payOut(randomUUID(), bank);
    expect(summary).toBe(answer);
    expect(await call(path)).toMatchObject({ status: 'requires_creation', error_message: null });
    expect(await summaryOf(`${path}/cancel`, {})).toBe('200 cancelled');
  }
);

test("a customer's first account gets every payout, and a success never changes", async () => {
  await payOut('payee', { last4: '1111' });
  const { request, path } = await payOut('payee', { last4: '2222' });
  expect(sandbox.payoutsOf('payee').map(({ recipient }) => recipient.last4)).toEqual([
    '1111',
    '1111',
  ]);
  expect(await summaryOf('/payouts/create', request)).toBe('400 HE_01');
  sandbox.payouts.changePayout(sandbox.payoutsOf('payee')[1], { status: 'reversed' });
  expect(await summaryOf(path)).toBe('200 success');
});
