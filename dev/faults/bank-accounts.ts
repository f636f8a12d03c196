import { MINUTE_MS } from '@tendnest/shared';
import { setUpPayouts, type Member } from '../cast';
import { TEST_BANK_ACCOUNTS } from '../sandbox';
import type { World } from './world';

/** Resolves to whether the page said that it was saved. It may have been even if not. */
export async function giveBankAccount(
  { record, timeline }: World,
  caregiver: Member,
  account: keyof typeof TEST_BANK_ACCOUNTS
): Promise<boolean> {
  const payeeId = caregiver.id;
  for (const rule of record.payoutRules)
    if (rule.payeeId === payeeId && rule.last4) rule.until = Math.min(rule.until, timeline.now);
  const isSaved = await setUpPayouts(caregiver, account).then(
    () => true,
    () => false
  );
  const last4 = TEST_BANK_ACCOUNTS[account].slice(-4);
  if (isSaved)
    record.payoutRules.push({ payeeId, last4, from: timeline.now + MINUTE_MS, until: Infinity });
  return isSaved;
}
