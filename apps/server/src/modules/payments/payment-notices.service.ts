import { Injectable } from '@nestjs/common';
import {
  careTypeNames,
  dateText,
  dayText,
  DEBT_STOPS_BOOKING,
  moneyUpdateEvent,
  priceItemNames,
  timeRangeText,
} from '@tendnest/shared';
import { In } from 'typeorm';
import { readerZoneOf } from '#modules/accounts';
import { NotificationsService, type Notice } from '#modules/notifications';
import { CurrencyService, RealtimeService, type Tx } from '#platform';
import { total } from './charges/charge-plan.rules';
import { chargesOfSession } from './charges/charge-records';
import type { Charge } from './charges/charge.entity';
import { Hold } from './charges/hold.entity';
import { awaitsProvider } from './charges/hold.rules';
import { ReceiptMailService, type ReceiptWriter } from './charges/receipt-mail.service';
import { receiptNumber } from './charges/statement.views';
import { accountAsText } from './session-account/receipt-text.rules';
import { accountOf } from './session-account/session-account.rules';
import type { OfSession } from './session-account/session-account.sql';

const UPDATED = 'Your updated receipt';

export const sessionOf = ({ startsAt, timeZone }: Charge): string =>
  `the session on ${dayText(startsAt, timeZone)}`;

export const cardTroubleKey = ({ id }: Charge): string => `card:${id}`;

/** The payer has put a failed charge right, or its session has been called off. */
function troubleHasPassed(before: Charge, after: Charge): boolean {
  if (before.status !== 'failed') return false;
  return after.status !== 'failed' || after.dueAmount !== before.dueAmount;
}

/** Whether any is on its way to the provider: for the first time, or as a debt that is tried again. */
async function isBeingCollected(tx: Tx, charges: Charge[]): Promise<boolean> {
  if (charges.some((charge) => accountOf([charge]).stage === 'collecting')) return true;
  const debtIds = charges.filter(({ owedAmount }) => owedAmount > 0).map(({ id }) => id);
  if (debtIds.length === 0) return false;
  const holds = await tx.manager.findBy(Hold, { chargeId: In(debtIds) });
  return holds.some(awaitsProvider);
}

/** What members are told about a session's money. */
@Injectable()
export class PaymentNoticesService {
  constructor(
    private readonly currency: CurrencyService,
    private readonly realtime: RealtimeService,
    private readonly notifications: NotificationsService,
    private readonly receiptMail: ReceiptMailService
  ) {}

  refresh(tx: Tx, memberIds: (string | null)[]): void {
    this.realtime.send(
      tx,
      memberIds.filter((id) => id !== null),
      moneyUpdateEvent,
      {}
    );
  }

  async chargeChanged(tx: Tx, before: Charge, after: Charge): Promise<void> {
    this.refresh(tx, [after.payerId, after.payeeId]);
    if (troubleHasPassed(before, after)) {
      await this.notifications.withdraw(tx, [cardTroubleKey(after)]);
    }
    const captured = after.capturedAmount - before.capturedAmount;
    if (captured > 0) await this.charged(tx, after, captured);
    const returned = after.refundedAmount - before.refundedAmount;
    if (returned > 0) {
      const isByBank = after.chargedBackAmount > before.chargedBackAmount;
      await (isByBank ? this.chargedBack(tx, after, returned) : this.refunded(tx, after, returned));
    }
    if (after.refundFailed && !before.refundFailed) await this.refundFailed(tx, after);
    if (after.owedAmount > 0 && before.owedAmount === 0) await this.owed(tx, after);
    if (after.chargebackOpen && !before.chargebackOpen) {
      await this.tellPayee(tx, after.payeeId, {
        kind: 'earnings_frozen',
        title: 'Some earnings are paused',
        body: `The family's bank has questioned the charge for ${sessionOf(after)}. Those earnings wait until it decides.`,
      });
    }
  }

  approvalLapsed(tx: Tx, charge: Charge): Promise<void> {
    return this.tellPayer(tx, charge, {
      kind: 'approval_lapsed',
      title: "A payment wasn't approved in time",
      body: `${this.partText(charge, charge.owedAmount)} is still to pay. ${DEBT_STOPS_BOOKING}`,
      key: cardTroubleKey(charge),
      alertIfUnseen: true,
    });
  }

  async debtWrittenOff(tx: Tx, charge: Charge, amount: number): Promise<void> {
    await this.tellPayee(tx, charge.payeeId, {
      kind: 'earnings_uncollected',
      title: "A payment couldn't be collected",
      body: `We weren't able to collect ${this.partText(charge, amount)}. ${await this.earnedText(tx, charge)} Please contact support about it.`,
    });
  }

  private async owed(tx: Tx, charge: Charge): Promise<void> {
    const { awaitsApproval } = charge;
    const unpaid = this.partText(charge, charge.owedAmount);
    await this.tellPayer(tx, charge, {
      kind: 'payment_failed',
      title: awaitsApproval ? 'Your bank needs your approval' : "Your payment didn't go through",
      body: `${unpaid} is still to pay. ${DEBT_STOPS_BOOKING}`,
      key: cardTroubleKey(charge),
      urgent: true,
    });
    await this.tellPayee(tx, charge.payeeId, {
      kind: 'earnings_delayed',
      title: 'A payment is delayed',
      body: `${unpaid} is still to pay. We've asked the family to ${awaitsApproval ? 'approve it with their bank' : 'settle it'}.`,
    });
  }

  /** "$5.00 (tip) for the session on Mon, Mar 1", so that an extra is not taken for the care. */
  private partText(charge: Charge, amount: number): string {
    const names = new Set(charge.items.map(({ kind }) => priceItemNames[kind].toLowerCase()));
    const extras = charge.position > 0 ? ` (${[...names].join(', ')})` : '';
    return `${this.currency.text(amount)}${extras} for ${sessionOf(charge)}`;
  }

  /** Charges that are collected together, as at a check-out with extras, get one receipt. */
  private async charged(tx: Tx, charge: Charge, amount: number): Promise<void> {
    const charges = await chargesOfSession(tx, charge.reference);
    const isFirst = total(charges, ({ capturedAmount }) => capturedAmount) === amount;
    const subject =
      (await this.receiptMail.recall(tx, charge)) ??
      `${isFirst ? 'Your receipt' : UPDATED} for ${sessionOf(charge)}`;
    const isMoreToCome = await isBeingCollected(tx, charges);
    await this.receiptMail.send(
      tx,
      charge,
      subject,
      await this.receiptOf(tx, charges),
      isMoreToCome
    );
  }

  private async refunded(tx: Tx, charge: Charge, amount: number): Promise<void> {
    await this.mailReceipt(tx, charge, 'Your refund');
    await this.tellPayer(tx, charge, {
      kind: 'payment_refunded',
      title: `${this.currency.text(amount)} refunded`,
      body: `The refund for ${sessionOf(charge)} is on its way to your card.`,
    });
    await this.tellPayee(tx, charge.payeeId, {
      kind: 'earnings_refunded',
      title: 'A session was refunded',
      body: `${this.currency.text(amount)} of ${sessionOf(charge)} went back to the family. ${await this.earnedText(tx, charge)}`,
    });
  }

  private async chargedBack(tx: Tx, charge: Charge, amount: number): Promise<void> {
    await this.mailReceipt(tx, charge, UPDATED);
    await this.tellPayee(tx, charge.payeeId, {
      kind: 'earnings_refunded',
      title: 'A payment was taken back',
      body: `The family's bank took back ${this.currency.text(amount)} for ${sessionOf(charge)}. ${await this.earnedText(tx, charge)}`,
    });
  }

  private async refundFailed(tx: Tx, charge: Charge): Promise<void> {
    const { refundDue } = accountOf([charge]);
    if (refundDue === 0) return;
    const refund = `${this.currency.text(refundDue)} for ${sessionOf(charge)}`;
    await this.tellPayer(tx, charge, {
      kind: 'refund_delayed',
      title: 'Your refund is delayed',
      body: `We couldn't return ${refund} to your card. We still owe it to you, and will send it again.`,
    });
    await this.tellPayee(tx, charge.payeeId, {
      kind: 'refund_delayed',
      title: 'A session is being refunded',
      body: `${refund} is owed back to the family, and hasn't reached them yet. ${await this.earnedText(tx, charge)}`,
    });
  }

  private async earnedText(tx: Tx, { reference }: Charge): Promise<string> {
    const { caregiverAmount } = accountOf(await chargesOfSession(tx, reference));
    return `You now earn ${this.currency.text(caregiverAmount)} for the session.`;
  }

  private async mailReceipt(tx: Tx, charge: Charge, heading: string): Promise<void> {
    const write = await this.receiptOf(tx, await chargesOfSession(tx, charge.reference));
    await this.receiptMail.recall(tx, charge);
    await this.receiptMail.send(tx, charge, `${heading} for ${sessionOf(charge)}`, write);
  }

  private async receiptOf(tx: Tx, charges: OfSession<Charge>): Promise<ReceiptWriter> {
    // The latest charge has the session's end as extra time left it.
    const charge = charges.at(-1) ?? charges[0];
    const { startsAt, endsAt, timeZone } = charge;
    const account = accountOf(charges);
    const hours = timeRangeText(startsAt, endsAt, timeZone, await readerZoneOf(tx, charge.payerId));
    return (caregiver) =>
      [
        `Receipt ${receiptNumber(charge)}`,
        `Care: ${careTypeNames[charge.careType]}`,
        caregiver && `Caregiver: ${caregiver}`,
        `When: ${dateText(startsAt, timeZone)}, ${hours}`,
        ...accountAsText(account, (cents) => this.currency.text(cents)),
      ]
        .filter(Boolean)
        .join('\n');
  }

  tellPayer(tx: Tx, { payerId, reference }: Charge, notice: Notice): Promise<void> {
    return this.notifications.send(tx, [payerId], {
      ...notice,
      subject: { type: 'receipt', id: reference },
    });
  }

  private async tellPayee(tx: Tx, payeeId: string | null, notice: Notice): Promise<void> {
    if (payeeId)
      await this.notifications.send(tx, [payeeId], { ...notice, subject: { type: 'earnings' } });
  }
}
