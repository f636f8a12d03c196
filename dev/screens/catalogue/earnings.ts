import { DAY_MS, HOUR_MS, shifted, type SessionDetail } from '@tendnest/shared';
import type { Phone } from '../../browser';
import {
  bookSession,
  closeDoubtfulPayouts,
  completeSession,
  newCaregiver,
  newClient,
  newOperator,
  openDispute,
  setUpPayouts,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

async function showList(phone: Phone, list: string, lastWords: string): Promise<void> {
  await phone.tap(list);
  await phone.page.mouse.wheel(0, 2000);
  await phone.see(lastWords);
}

const catalogue: Catalogue = async ({ stack, app }) => {
  const [as, client] = await Promise.all([newCaregiver(stack), newClient(stack)]);
  const earnings = { as, screen: 'Earnings' };
  const book = (hoursAhead: number, durationMin = 180): Promise<SessionDetail> =>
    bookSession(client, as, {
      start: shifted(stack.clock.now(), hoursAhead * HOUR_MS),
      durationMin,
    });
  await app('empty', earnings);

  await setUsualWeek(as);
  await completeSession(stack, as, await book(1, 480));
  await stack.advance(2 * DAY_MS);
  await app('waiting-for-account', earnings);
  await setUpPayouts(as, 'closed');
  await stack.settle();
  await app('payout-delayed', earnings);
  await closeDoubtfulPayouts(await newOperator(stack), stack.sandbox);
  await app('payout-failed', earnings);

  await setUpPayouts(as);
  const disputed = await book(15, 120);
  await completeSession(stack, as, disputed);
  await openDispute(client, disputed);
  await completeSession(stack, as, await book(22));
  await book(24, 240);
  await book(24 * 8);
  await app('filled', { ...earnings, fetches: true });
  await app('earned', {
    ...earnings,
    act: (phone) => showList(phone, 'Earned', 'waits for a decision'),
  });
  await app('upcoming', {
    ...earnings,
    act: (phone) => showList(phone, 'Upcoming', 'Payment secured'),
  });
  await app('payouts', { ...earnings, act: (phone) => showList(phone, 'Payouts', 'went back') });
};
export default catalogue;
