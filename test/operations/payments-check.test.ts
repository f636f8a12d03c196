import { MovableClock } from '@tendnest/dev/clock';
import { freePort } from '@tendnest/dev/ports';
import { startSandbox } from '@tendnest/dev/sandbox';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase, scratchFolder, serve } from '../support/command';
import { checkPayments } from '../support/payments-check';

async function deployment() {
  const PORT = String(await freePort());
  const serverUrl = `http://127.0.0.1:${PORT}`;
  const sandbox = await startSandbox({
    clock: new MovableClock(new Date(), true),
    dataDir: await scratchFolder(),
    serverUrl,
  });
  onTestFinished(() => sandbox.stop());
  const DATABASE_URL = await scratchDatabase();
  return { sandbox, settings: { PORT, PUBLIC_URL: serverUrl, DATABASE_URL, ...sandbox.settings } };
}

test('every step passes in euros, and leaves no hold or customer behind', async () => {
  const { sandbox, settings } = await deployment();
  const inEuros = { ...settings, CURRENCY: 'EUR' };
  await serve(inEuros);
  const { exitCode, all } = await checkPayments(inEuros, {
    input: 'de89 3704 0044 0532 0130 00\r\nCOBADEFF',
  });
  expect(all.match(/^ok /gm), all).toHaveLength(8);
  expect(exitCode).toBe(0);
  const [payer, payee] = sandbox.books.customers.all();
  expect([payer.erased, payee.erased]).toEqual([true, true]);
  expect(sandbox.paymentsOf(payer.id)).toMatchObject([
    { amount: 600, captured: 400, refunded: 100 },
    { status: 'cancelled' },
  ]);
  expect(sandbox.payoutsOf(payee.id)).toMatchObject([{ currency: 'EUR', arrived: true }]);
});

test('it names the cause when payouts are switched off, and when no webhook comes', async () => {
  const { sandbox, settings } = await deployment();
  sandbox.payouts.settings.allowed = false;
  const { exitCode, all } = await checkPayments(settings, { wait: '0' });
  expect(all).toMatch(/FAILED +Receive a webhook\n.*\n.*PAYMENTS_WEBHOOK_KEY/);
  expect(all).toMatch(
    /FAILED +Pay out\n.*Payouts are disabled by configuration\n.*payouts\.should_allow_payouts/
  );
  expect(all.match(/^ok /gm)).toHaveLength(6);
  expect(exitCode).toBe(1);
});

test("it gives the processor's words for a decline and a rejected payout", async () => {
  const { sandbox, settings } = await deployment();
  sandbox.next('payout', 'rejectCreation');
  const { all } = await checkPayments(settings, { card: 'insufficientFunds' });
  expect(all).toMatch(/FAILED +Hold an amount\n.*insufficient/i);
  expect(all).toMatch(/FAILED +Pay out\n.*IR_19/);
  expect(sandbox.books.payouts.all()).toMatchObject([{ status: 'cancelled' }]);
});

test('it names a wrong key', async () => {
  const { settings } = await deployment();
  const { all } = await checkPayments({ ...settings, PAYMENTS_API_KEY: 'mistyped' });
  expect(all).toMatch(/FAILED +Save a card\n.*IR_01.*\n.*PAYMENTS_API_KEY/);
});
