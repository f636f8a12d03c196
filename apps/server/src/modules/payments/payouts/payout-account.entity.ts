import type { PayoutStatus } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Where a payee's earnings go. Its id is the payee's. */
@Entity('payout_accounts')
export class PayoutAccount {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text', { nullable: true })
  methodId!: string | null;

  @Column('text', { nullable: true })
  last4!: string | null;

  /** A payout to it failed, so no more are sent until the payee or an operator acts. */
  @Column('boolean')
  failing!: boolean;

  @Column('text', { nullable: true })
  linkDigest!: string | null;

  @Column('timestamptz', { nullable: true })
  linkExpiresAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  payOutAt!: Date | null;
  /** The database computes it. */
  @Column({ type: 'text', insert: false, update: false }) readonly status!: PayoutStatus;
}
