import { Column, Entity, PrimaryColumn } from 'typeorm';

/**
 * The charges that one payer agrees to together. Its id is the booking's, or the job's while its
 * charge has no payee.
 */
@Entity('payment_orders')
export class PaymentOrder {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  payerId!: string;

  /** Null while the order follows its payer's default card. */
  @Column('uuid', { nullable: true })
  cardId!: string | null;

  @Column('text')
  state!: 'new' | 'attempting' | 'failed' | 'authorised';

  /** How many times the payer has tried to confirm it. */
  @Column('integer')
  attempt!: number;

  @Column('text', { nullable: true })
  reason!: string | null;
}
