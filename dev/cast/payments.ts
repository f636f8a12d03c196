import {
  cardRoutes,
  earningsRoutes,
  moneyOperatorRoutes,
  transferOperatorRoutes,
  type CardOnFile,
} from '@tendnest/shared';
import type { Visitor } from '../http';
import { TEST_BANK_ACCOUNTS, TEST_ROUTING_NUMBER, type Sandbox, type TestCard } from '../sandbox';

/** Fills in a page's form as a browser would. */
export async function submitForm(url: string, fields: Record<string, string>): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
  const page = await response.text();
  if (response.status >= 400) throw new Error(`${url} answered ${response.status}: ${page}`);
}

/** Enters a test card on the provider's page at `url`. */
export function enterCard(url: string, card: TestCard = 'works', expiry = '12/34'): Promise<void> {
  return submitForm(url, { card, expiry });
}

/** The newest card becomes the default. */
export async function addCard(client: Visitor, card: TestCard = 'works'): Promise<CardOnFile> {
  const { id, url } = await client.call(cardRoutes.startSetup);
  await enterCard(url, card);
  const { cardId, reason } = await client.call(cardRoutes.checkSetup, { params: { id } });
  const saved = (await client.call(cardRoutes.list)).items.find((item) => item.id === cardId);
  if (!saved) throw new Error(`The card was not saved: ${reason}`);
  return saved;
}

export function answerChallenge(url: string, answer: 'approve' | 'refuse'): Promise<void> {
  return submitForm(url, { answer });
}

export const ACCOUNT_HOLDER = {
  firstName: 'Account',
  lastName: 'Holder',
  email: 'holder@example.com',
  country: 'US',
  line1: '48 Payee Lane',
  city: 'Albany',
  region: 'NY',
  postcode: '12207',
};

/** Enters a test account on the payout page at `url`. */
export function enterBankAccount(
  url: string,
  account: keyof typeof TEST_BANK_ACCOUNTS = 'works'
): Promise<void> {
  return submitForm(url, {
    ...ACCOUNT_HOLDER,
    routingNumber: TEST_ROUTING_NUMBER,
    accountNumber: TEST_BANK_ACCOUNTS[account],
  });
}

export async function setUpPayouts(
  caregiver: Visitor,
  account?: keyof typeof TEST_BANK_ACCOUNTS
): Promise<void> {
  await enterBankAccount((await caregiver.call(earningsRoutes.setupLink)).url, account);
}

/** An operator looks up each payout in doubt at the processor, and records what became of it. */
export async function closeDoubtfulPayouts(operator: Visitor, sandbox: Sandbox): Promise<void> {
  const query = { kind: 'doubtful_payout', limit: 100 } as const;
  const { items } = await operator.call(moneyOperatorRoutes.concerns, { query });
  for (const { payoutId, providerId } of items) {
    const { arrived, recipient } = sandbox.books.payouts.get(String(providerId)) ?? {};
    const failure = recipient?.closed ? 'returned' : 'never_left';
    await operator.call(transferOperatorRoutes.closePayout, {
      params: { id: String(payoutId) },
      body: { outcome: arrived ? 'arrived' : failure, reason: 'As the processor shows it.' },
    });
  }
}
