import { Injectable } from '@nestjs/common';
import { moneyUpdateEvent } from '@tendnest/shared';
import { NotificationsService, type Notice } from '#modules/notifications';
import { CurrencyService, RealtimeService, type Tx } from '#platform';
import type { PayoutAccount } from './payout-account.entity';
import type { Payout } from './payout.entity';

export const bankDetailsKey = (payeeId: string): string => `bank:${payeeId}`;

/** What a payee is told about their bank account and the transfers to it. */
@Injectable()
export class PayoutNoticesService {
  constructor(
    private readonly currency: CurrencyService,
    private readonly realtime: RealtimeService,
    private readonly notifications: NotificationsService
  ) {}

  refresh(tx: Tx, payeeId: string): void {
    this.realtime.send(tx, [payeeId], moneyUpdateEvent, {});
  }

  async accountChanged(tx: Tx, before: PayoutAccount, last4: string): Promise<void> {
    await this.notifications.withdraw(tx, [bankDetailsKey(before.id)]);
    await this.tell(tx, before.id, {
      kind: 'payout_account_changed',
      title: before.methodId ? 'Your payout account was changed' : 'Payouts are set up',
      body: `Your earnings now go to the account ending ${last4}. If that isn't yours, change your password and contact support.`,
      vital: true,
      deadline: tx.now,
    });
  }

  detailsNeeded(tx: Tx, payeeId: string): Promise<void> {
    return this.tell(tx, payeeId, {
      kind: 'payout_details_needed',
      title: 'We need a few more details to pay you',
      body: 'Banks ask for your legal name and home address. Add them under Earnings in the app. Your earnings wait in your balance until then.',
      key: bankDetailsKey(payeeId),
      vital: true,
    });
  }

  sent(tx: Tx, payout: Payout): Promise<void> {
    return this.tell(tx, payout.payeeId, {
      kind: 'payout_sent',
      title: 'Payout sent',
      body: `We sent ${this.transferText(payout)}.`,
    });
  }

  inDoubt(tx: Tx, payout: Payout): Promise<void> {
    return this.tell(tx, payout.payeeId, {
      kind: 'payout_delayed',
      title: 'A payout is delayed',
      body: `We're checking what became of ${this.transferText(payout)}. We'll tell you as soon as we know.`,
    });
  }

  returned(tx: Tx, payout: Payout, needsDetails: boolean): Promise<void> {
    const next = needsDetails
      ? 'Check your bank details to have it sent again.'
      : "We'll send it to your new account.";
    return this.tell(tx, payout.payeeId, {
      kind: 'payout_failed',
      title: "A payout didn't reach you",
      body: `We couldn't send ${this.transferText(payout)}. It's back in your balance. ${next}`,
      ...(needsDetails && { urgent: true, key: bankDetailsKey(payout.payeeId) }),
    });
  }

  private transferText({ amount, last4 }: Payout): string {
    return `${this.currency.text(amount)} to your ${last4 ? `account ending ${last4}` : 'bank'}`;
  }

  private tell(tx: Tx, payeeId: string, notice: Notice): Promise<void> {
    return this.notifications.send(tx, [payeeId], { ...notice, subject: { type: 'earnings' } });
  }
}
