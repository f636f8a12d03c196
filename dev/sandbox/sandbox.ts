import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fastify from 'fastify';
import type { StandIn, StandInOptions } from '../stack/stand-in';
import { addApi } from './api';
import { Books, sumOf, type Payment } from './books';
import { CardPayments } from './card-payments';
import { ProtocolError } from './errors';
import { Mishaps, type Mishap, type Operation } from './mishaps';
import { addPages } from './pages';
import type { BankTransfer } from './payout-records';
import { Payouts } from './payouts';
import type { TestCard } from './test-cards';
import { Transfers } from './transfers';
import { Vault } from './vault';
import { Webhooks } from './webhooks';

type Statement = Payment & { refunded: number; chargedBack: number };

/** A Hyperswitch server with its processor and banks, and the means to make them misbehave. */
export class Sandbox implements StandIn {
  readonly apiKey = randomUUID();
  readonly mishaps = new Mishaps();
  readonly books: Books;
  readonly vault: Vault;
  readonly webhooks: Webhooks;
  readonly payments: CardPayments;
  readonly transfers: Transfers;
  readonly payouts: Payouts;
  /** While set, every API connection is cut. */
  down = false;
  url = '';
  private readonly host: string;
  private readonly server = fastify({ forceCloseConnections: true });

  constructor({ clock, dataDir, serverUrl, host = '127.0.0.1' }: StandInOptions) {
    this.host = host;
    this.books = new Books(join(dataDir, 'sandbox'), clock);
    this.vault = new Vault(this.books);
    this.webhooks = new Webhooks(serverUrl, clock);
    this.payments = new CardPayments(this.books, this.vault, this.webhooks, clock, () => this.url);
    this.transfers = new Transfers(this.books, this.webhooks);
    this.payouts = new Payouts(this.books, this.vault, this.webhooks);
    this.server.setErrorHandler((error, _, reply) => {
      if (!(error instanceof ProtocolError)) throw error;
      return reply.status(error.status).send(error.body);
    });
    addApi(this.server, this);
    addPages(this.server, this);
  }

  get settings(): Record<string, string> {
    return {
      PAYMENTS_URL: this.url,
      PAYMENTS_API_KEY: this.apiKey,
      PAYMENTS_WEBHOOK_KEY: this.webhooks.key,
    };
  }

  async listen(port = 0): Promise<this> {
    this.url = await this.server.listen({ host: this.host, port });
    return this;
  }

  stop(): Promise<void> {
    return this.server.close();
  }

  next(operation: Operation, mishap: Mishap, times = 1): void {
    this.mishaps.plan(operation, mishap, times);
  }

  async resume(): Promise<void> {
    this.mishaps.resume();
    await nextTurn();
    await this.webhooks.delivered();
  }

  loseWebhooks(): void {
    this.webhooks.intercept = () => {};
  }

  /** Ends every kind of misbehaviour. */
  calm(): void {
    this.down = false;
    this.webhooks.intercept = undefined;
    this.mishaps.clear();
    this.payouts.resetSettings();
  }

  finishProcessing(): Promise<void> {
    this.payments.finishProcessing();
    this.transfers.finishProcessing();
    this.payouts.finishProcessing();
    return this.webhooks.delivered();
  }

  /** A customer's holds and charges, oldest first. */
  paymentsOf(customerId: string): Statement[] {
    return this.books.payments
      .all()
      .filter((payment) => payment.customerId === customerId && payment.amount > 0)
      .map(({ id, refunds, disputes }) => ({
        ...this.payments.find(id),
        refunded: sumOf(refunds, 'succeeded'),
        chargedBack: sumOf(disputes, 'dispute_lost'),
      }));
  }

  payoutsOf(payeeId: string): BankTransfer[] {
    return this.payouts.of(payeeId);
  }

  /** From now on the customer's saved cards behave as that test card does. */
  turnCardsInto(customerId: string, kind: TestCard): void {
    for (const method of this.vault.methodsOf(customerId)) {
      if (method.card) this.books.methods.save(method, { card: { ...method.card, kind } });
    }
  }

  /** The bank drops the customer's holds early, and tells nobody. */
  lapseHolds(customerId: string, shownAs?: 'cancelled'): void {
    for (const { id } of this.paymentsOf(customerId)) {
      this.books.payments.save(this.payments.find(id), { lapsesAt: 0, shownAs });
    }
  }

  /** With a later stage, it reopens one that was closed. */
  openChargeback(paymentId: string, stage?: 'pre_arbitration' | 'arbitration'): Promise<void> {
    this.transfers.setChargeback(paymentId, 'dispute_opened', stage);
    return this.webhooks.delivered();
  }

  closeChargeback(paymentId: string, result: 'won' | 'lost'): Promise<void> {
    this.transfers.setChargeback(paymentId, `dispute_${result}`);
    return this.webhooks.delivered();
  }
}

export function startSandbox(options: StandInOptions): Promise<Sandbox> {
  return new Sandbox(options).listen(options.port);
}
