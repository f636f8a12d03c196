import type { CareType, PaymentStatus } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { PriceItem, Reduction } from '../session-account/price.rules';

/** What one payer owes one payee for one stretch of care. */
@Entity('charges')
export class Charge {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  reference!: string;

  /** 0 for a session's care, and from 1 for each later payment of its extras. */
  @Column('integer')
  position!: number;

  @Column('uuid')
  orderId!: string;

  @Column('uuid')
  payerId!: string;

  @Column('uuid', { nullable: true })
  payeeId!: string | null;

  @Column('text')
  careType!: CareType;

  @Column('text')
  timeZone!: string;

  @Column('timestamptz')
  startsAt!: Date;

  @Column('timestamptz')
  endsAt!: Date;

  /** The sum of its items. */
  @Column('integer')
  amount!: number;

  @Column('jsonb')
  items!: PriceItem[];

  /** The rate when the charge was made, which it keeps. */
  @Column('integer')
  feePercent!: number;

  /** Why less than the amount is asked, in order. Until the charge is decided they can be undone. */
  @Column('jsonb')
  reductions!: Reduction[];

  /** What the payer should end up paying. Null until decided. */
  @Column('integer', { nullable: true })
  dueAmount!: number | null;

  /** How many payments for its session a restore has lost. Further charges avoid their ids. */
  @Column('integer')
  lostPayments!: number;

  @Column('boolean')
  disputed!: boolean;

  /** The change of price or date for which its latest `change` hold is being placed. */
  @Column('uuid', { nullable: true })
  changeId!: string | null;

  /** Whether it has been announced that no hold could be placed in time. */
  @Column('boolean')
  givenUp!: boolean;

  @Column('text')
  status!: PaymentStatus;

  @Column('boolean')
  secured!: boolean;

  /** Whether it has failed only for want of the payer's approval, which they can still give. */
  @Column('boolean')
  awaitsApproval!: boolean;

  @Column('integer')
  capturedAmount!: number;

  /** Refunds and lost chargebacks, up to what was captured. */
  @Column('integer')
  refundedAmount!: number;

  /** What a chargeback took beyond that, because part had been refunded already. */
  @Column('integer')
  lostAmount!: number;

  @Column('integer')
  chargedBackAmount!: number;

  /** Whether a refund that the provider refused is waiting for an operator. */
  @Column('boolean')
  refundFailed!: boolean;

  @Column('integer')
  owedAmount!: number;

  /** What the provider captured unasked and is not due. Only an operator can have it refunded. */
  @Column('integer')
  unexpectedAmount!: number;

  @Column('boolean')
  chargebackOpen!: boolean;

  @Column('timestamptz', { nullable: true })
  payoutDueAt!: Date | null;

  /** Whether the earnings have joined the balance that is paid out. */
  @Column('boolean')
  matured!: boolean;

  /** When something last happened on the payer's card. */
  @Column('timestamptz', { nullable: true })
  activityAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  reviewAt!: Date | null;
}
