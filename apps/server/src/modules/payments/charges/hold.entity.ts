import { Column, Entity } from 'typeorm';
import type { Chargeback } from '../provider/payment-provider';
import { ProviderOperation } from '../provider/provider-operation.entity';

export type HoldState =
  | 'unsent'
  | 'sent'
  | 'challenged'
  | 'held'
  | 'captured'
  | 'declined'
  | 'capture_failed'
  | 'lapsed'
  | 'released'
  /** The provider refused to release it, so it stays on the card until the bank drops it. */
  | 'release_failed';

/**
 * Placed on confirming, ahead of a later session, afresh after a failed capture, for a debt, or for
 * a change of price or date. The last becomes `ahead` once its change is made.
 */
export type HoldPurpose = 'confirmation' | 'ahead' | 'fresh' | 'debt' | 'change';

/** One payment at the provider. Every charge to a card is a hold followed by its capture. */
@Entity('holds')
export class Hold extends ProviderOperation {
  @Column('uuid')
  chargeId!: string;

  @Column('uuid', { nullable: true })
  cardId!: string | null;

  @Column('text')
  purpose!: HoldPurpose;

  /** The payer places it on the provider's page, where they may enter any card. */
  @Column('boolean')
  onSession!: boolean;

  /** Its place among the charge's holds, from 1. */
  @Column('integer')
  position!: number;

  /** The order's attempt during which it was placed. */
  @Column('integer')
  attempt!: number;

  @Column('integer')
  amount!: number;

  @Column('text')
  state!: HoldState;

  /** Changes at most once while the hold is open, so a capture and a void can't cross. */
  @Column('text')
  wanted!: 'hold' | 'capture' | 'release';

  /** What is to be captured, and once that is done, what was. */
  @Column('integer')
  captureAmount!: number;

  /** We have asked the provider to capture only a part. Until then, such a capture is not ours. */
  @Column('boolean', { default: false })
  partialCaptureSent?: boolean;

  @Column('integer')
  refundedElsewhere!: number;

  @Column('jsonb')
  chargebacks!: Chargeback[];

  @Column('text', { nullable: true })
  reason!: string | null;

  @Column('text', { nullable: true })
  challengeUrl!: string | null;

  /** When its state, or what is wanted of it, last changed. */
  @Column('timestamptz')
  changedAt!: Date;
}
