import { setTimeout as pause } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MINUTE_MS, SECOND_MS } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { newId } from '#platform';
import { OutcomeUnknown, PaymentProvider } from '../provider/payment-provider';
import { PayoutProvider, type AccountHolder, type BankAccount } from '../provider/payout-provider';
import { likelyCause, type CheckStep } from './likely-cause.rules';
import { WebhookProbe } from './webhook-probe.entity';

const CARD_PAGE_LIFE_MS = 15 * MINUTE_MS;
const CENTS = { hold: 600, capture: 400, refund: 100, payout: 300 };
const UNFINISHED = ['unconfirmed', 'waiting', 'challenged'];

const PERSON = { firstName: 'Tendnest', lastName: 'Check', email: 'check@example.com' };
const EURO_ADDRESS = { line1: 'Hauptstrasse 1', city: 'Berlin', postcode: '10827', country: 'DE' };
const ADDRESSES = [
  { line1: '1 Main Street', city: 'Brooklyn', region: 'NY', postcode: '11201', country: 'US' },
  { line1: '1 High Street', city: 'London', postcode: 'W5 5DB', country: 'GB' },
];

interface CheckOptions {
  /** One of the payout processor's test accounts. */
  bank: BankAccount;
  /** How long each step may stay unfinished. */
  waitMs: number;
  say(line: string): void;
}

interface Run extends CheckOptions {
  failures: number;
}

interface Answer {
  state: string;
  detail: string;
}

class StepFailed extends Error {}

/** Asks until the answer is a finished one, which must be the wanted one. */
async function reach<Found extends Answer>(
  wanted: Found['state'],
  waitMs: number,
  ask: () => Promise<Found | undefined>,
  askAgain = ask
): Promise<Found> {
  const patience = AbortSignal.timeout(waitMs);
  let found = await ask();
  while (found && UNFINISHED.includes(found.state) && !patience.aborted) {
    await pause(SECOND_MS);
    found = await askAgain();
  }
  if (found?.state === wanted) return found;
  throw new StepFailed(found?.detail ?? 'The provider has no record of it.');
}

async function step<Result>(
  run: Run,
  name: CheckStep,
  work: () => Promise<Result>
): Promise<Result | undefined> {
  try {
    const result = await work();
    run.say(`ok      ${name}`);
    return result;
  } catch (error) {
    if (!(error instanceof StepFailed || error instanceof OutcomeUnknown)) throw error;
    run.failures += 1;
    run.say(
      [`FAILED  ${name}`, error.message, likelyCause(name, error.message)].join('\n        ')
    );
    return undefined;
  }
}

/** Takes the operator's provider through every kind of call, as made-up customers. Books nothing. */
@Injectable()
export class ProviderCheckService {
  constructor(
    @InjectRepository(WebhookProbe)
    private readonly webhookProbeRepository: Repository<WebhookProbe>,
    private readonly cards: PaymentProvider,
    private readonly payouts: PayoutProvider
  ) {}

  /** Resolves to whether every step passed. Steps that need a failed one are left out. */
  async run(options: CheckOptions): Promise<boolean> {
    const run = { ...options, failures: 0 };
    const [payerId, payeeId, holdId] = [`check_${newId()}`, `check_${newId()}`, newId()];
    await this.webhookProbeRepository.insert({ id: holdId, heard: false });
    try {
      await this.checkCards(run, payerId, holdId);
      await this.checkPayout(run, payeeId);
    } finally {
      await this.webhookProbeRepository.delete(holdId);
      await Promise.allSettled([payerId, payeeId].map((id) => this.cards.eraseCustomer(id)));
    }
    return run.failures === 0;
  }

  private async checkCards(run: Run, customerId: string, holdId: string): Promise<void> {
    const { cards } = this;
    const { waitMs } = run;
    const methodId = await step(run, 'Save a card', () => this.saveCard(run, customerId));
    if (!methodId) return;
    const hold = (id: string): Promise<Answer> => {
      const request = { id, customerId, email: PERSON.email, amount: CENTS.hold, reference: id };
      return reach(
        'held',
        waitMs,
        () => cards.placeHold(request, methodId),
        () => cards.findHold(id)
      );
    };
    if (!(await step(run, 'Hold an amount', () => hold(holdId)))) return;
    const captured = await step(run, 'Capture part of it', () =>
      reach(
        'captured',
        waitMs,
        () => cards.captureHold(holdId, CENTS.capture),
        () => cards.findHold(holdId)
      )
    );
    await step(run, 'Void another hold', async () => {
      const id = newId();
      await hold(id);
      await reach(
        'ended',
        waitMs,
        () => cards.releaseHold(id),
        () => cards.findHold(id)
      );
    });
    if (captured) {
      const id = newId();
      await step(run, 'Refund part of the capture', () =>
        reach('done', waitMs, () => cards.refund(id, holdId, CENTS.refund))
      );
    }
    await step(run, 'Receive a webhook', () => reach('heard', waitMs, () => this.listen(holdId)));
  }

  private async saveCard({ say }: Run, customerId: string): Promise<string> {
    const id = newId();
    await this.cards.addCustomer(customerId);
    const url = await this.cards.startCardSetup(id, { customerId, email: PERSON.email });
    say(`Open this page, and enter one of your processor's test cards:\n${url}`);
    const { methodId } = await reach('captured', CARD_PAGE_LIFE_MS, () =>
      this.cards.findCardSetup(id)
    );
    const card = methodId && (await this.cards.findCard(methodId));
    if (!card) throw new StepFailed('The provider took the card, but did not save it.');
    return card.methodId;
  }

  private async listen(id: string): Promise<Answer> {
    const heard = await this.webhookProbeRepository.existsBy({ id, heard: true });
    return {
      state: heard ? 'heard' : 'waiting',
      detail: 'No webhook with a valid signature reached the server.',
    };
  }

  private async checkPayout(run: Run, customerId: string): Promise<void> {
    const address = ADDRESSES.find(({ country }) => country === run.bank.country) ?? EURO_ADDRESS;
    const holder: AccountHolder = { ...PERSON, ...address };
    const methodId = await step(run, 'Save a bank account', async () => {
      const saved = await this.payouts.saveBankAccount(customerId, holder, run.bank);
      if (saved.state === 'refused') throw new StepFailed(saved.detail);
      return saved.methodId;
    });
    if (!methodId) return;
    await step(run, 'Pay out', async () => {
      const id = newId();
      const sent = await this.payouts.payOut(id, { customerId, methodId }, CENTS.payout);
      if (sent.state === 'paid') return;
      if (sent.state === 'pending')
        return run.say(
          'The processor took the payout, and has yet to finish it. See that it arrives.'
        );
      if (sent.state !== 'stalled') throw new StepFailed(sent.detail);
      await Promise.allSettled([this.payouts.cancelPayout(id)]);
      throw new StepFailed(sent.rejection ?? sent.detail);
    });
  }
}
