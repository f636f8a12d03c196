import type { PayoutStatus } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Where a payee's earnings go. Its id is the payee's. */
@Entity('payout_accounts')
export class PayoutAccount {
  @PrimaryColumn('uuid')
  id!: string;

  /** Null for an account that was stored without its owner's name and address. */
  @Column('text', { nullable: true })
  customerId!: string | null;

  @Column('text', { nullable: true })
  methodId!: string | null;

  @Column('text', { nullable: true })
  last4!: string | null;

  /** The bank sent a payout back, so no more are sent until the payee or an operator acts. */
  @Column('boolean')
  failing!: boolean;

  /** The same stop, but for a fault at the provider, with which the payee is not troubled. */
  @Column('boolean')
  paused!: boolean;

  /** The payee is suspended, so no more than `releasedAmount` goes out. */
  @Column('boolean')
  withheld!: boolean;

  @Column('integer')
  releasedAmount!: number;

  @Column('timestamptz', { nullable: true })
  askForDetailsAt!: Date | null;

  @Column('text', { nullable: true })
  linkDigest!: string | null;

  @Column('timestamptz', { nullable: true })
  linkExpiresAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  payOutAt!: Date | null;

  /** The database computes it. */
  @Column({ type: 'text', insert: false, update: false }) readonly status!: PayoutStatus;
}
