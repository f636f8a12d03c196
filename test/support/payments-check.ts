import { createInterface } from 'node:readline';
import { enterCard } from '@tendnest/dev/cast';
import { TEST_BANK_ACCOUNTS, TEST_ROUTING_NUMBER } from '@tendnest/dev/sandbox';
import { tendnest } from './command';

/** Runs `tendnest payments check` as an operator would: types an account, and opens its link. */
export function checkPayments(settings, { card = 'works', wait = '20', ...options } = {}) {
  const input = `${TEST_ROUTING_NUMBER}\n${TEST_BANK_ACCOUNTS.works}\n`;
  const running = tendnest(['payments', 'check', '--wait', wait], settings, { input, ...options });
  createInterface(running.stdout).on('line', (line) => {
    if (line.startsWith(settings.PAYMENTS_URL)) void enterCard(line, card);
  });
  return running;
}
