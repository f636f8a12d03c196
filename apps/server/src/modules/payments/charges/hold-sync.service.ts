import { Injectable, type OnModuleInit } from '@nestjs/common';
import { shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Clock, DatabaseService, DeadlinesService } from '#platform';
import {
  absentPayment,
  OutcomeUnknown,
  PaymentProvider,
  type HoldRequest,
  type ProviderPayment,
} from '../provider/payment-provider';
import { payerEmail } from '../provider/payer-email.sql';
import { PROVIDER_LEASE_MS, ProviderCallsService } from '../provider/provider-calls.service';
import { lockPayer } from './charge-records';
import { HoldRecorderService } from './hold-recorder.service';
import { APPROVAL_WAIT_MS, isOpen } from './hold.rules';
import { Hold } from './hold.entity';

interface HoldToSync extends Hold, HoldRequest {
  methodId: string | null;
}

/** Does at the provider what a hold's row asks for. Any number of servers may run it at once. */
@Injectable()
export class HoldSyncService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly clock: Clock,
    private readonly provider: PaymentProvider,
    private readonly calls: ProviderCallsService,
    private readonly recorder: HoldRecorderService
  ) {}

  onModuleInit(): void {
    this.deadlines.lease({
      name: 'sync hold',
      entity: Hold,
      column: 'checkAt',
      pausesAfterRestore: true,
      leaseMs: PROVIDER_LEASE_MS,
      concurrency: 16,
      handle: ({ id }) => this.run(id),
    });
  }

  run(holdId: string): Promise<void> {
    return this.calls.inTurnUnlessPaused(holdId, () => this.sync(holdId));
  }

  private async sync(holdId: string): Promise<void> {
    const hold = await this.database.row<HoldToSync>(
      sql`
      SELECT holds.*, holds.prompts AS webhook_count, charges.payer_id AS customer_id,
        concat_ws('_', charges.reference, nullif(charges.position, 0)) AS reference,
        cards.method_id, ${payerEmail(sql`charges.payer_id`)} AS email
      FROM holds JOIN charges ON charges.id = holds.charge_id
      LEFT JOIN cards ON cards.id = holds.card_id
      WHERE holds.id = ${holdId} AND holds.check_at IS NOT NULL`,
      { prepared: true }
    );
    if (!hold) return;
    // Another server got there first, and whoever waits here still needs the outcome.
    if (hold.state === 'unsent' && !(await this.markSent(hold))) return this.sync(holdId);
    const answer = await this.calls.ask(async () => this.finish(hold, await this.locate(hold)));
    await this.database.transaction((tx) => this.recorder.record(tx, hold, answer));
  }

  /** From here on the provider may know of the hold, so only the provider can say it is over. */
  private markSent({ id, customerId }: HoldToSync): Promise<boolean> {
    return this.database.transaction(async (tx) => {
      await lockPayer(tx, customerId);
      const { affected } = await tx.manager.update(
        Hold,
        { id, state: 'unsent' },
        { state: 'sent' }
      );
      return affected === 1;
    });
  }

  private async locate(hold: HoldToSync): Promise<ProviderPayment> {
    const known = hold.state === 'unsent' ? undefined : await this.provider.findHold(hold.id);
    if (known) return known;
    if (hold.state === 'unsent' || hold.state === 'sent') {
      if (hold.wanted === 'release') return this.provider.forestallHold(hold);
      if (hold.onSession) return this.provider.offerHold(hold, APPROVAL_WAIT_MS);
      if (hold.methodId) return this.provider.placeHold(hold, hold.methodId);
      return absentPayment('not sent', 'There is no saved card to charge.');
    }
    // A provider that has forgotten a payment it once confirmed is probably the wrong provider.
    if (isOpen(hold)) throw new OutcomeUnknown('The provider no longer knows this payment.');
    return absentPayment('not found');
  }

  private async finish(hold: HoldToSync, payment: ProviderPayment): Promise<ProviderPayment> {
    // We placed and released it before the database was rewound, so no bank has declined it.
    if (hold.state === 'unsent' && payment.state === 'ended' && payment.wasReleased) {
      return { ...payment, state: 'lapsed' };
    }
    if (hold.wanted === 'capture' && isOpen(hold)) {
      return payment.state === 'held' ? this.capture(hold) : payment;
    }
    // Voiding a partly captured payment would mark it cancelled and return no money.
    const voidable = ['unconfirmed', 'challenged', 'held'].includes(payment.state);
    const unwanted = hold.wanted === 'release' || !isOpen(hold) || this.isDeadEnd(hold, payment);
    const after = voidable && unwanted ? await this.provider.releaseHold(hold.id) : payment;
    // A refused void fails the payment, which would otherwise read as a hold that is over.
    const wasHeld = payment.state === 'held' || (hold.state === 'held' && unwanted);
    return wasHeld && after.state === 'failed' ? { ...after, state: 'release_failed' } : after;
  }

  private async capture({
    id,
    customerId,
    amount,
    captureAmount,
  }: HoldToSync): Promise<ProviderPayment> {
    if (captureAmount < amount) {
      await this.database.transaction(async (tx) => {
        await lockPayer(tx, customerId);
        await tx.manager.update(Hold, id, { partialCaptureSent: true });
      });
    }
    return this.provider.captureHold(id, captureAmount);
  }

  /** The provider left it unconfirmed, or wants a step from the payer that no browser can take. */
  private isDeadEnd(hold: HoldToSync, { state, challengeUrl }: ProviderPayment): boolean {
    if (state === 'challenged') return challengeUrl === null;
    return (
      state === 'unconfirmed' && shifted(hold.createdAt, PROVIDER_LEASE_MS) <= this.clock.now()
    );
  }
}
