import { Column, Entity } from 'typeorm';
import { ProviderOperation } from '../provider/provider-operation.entity';

@Entity('payouts')
export class Payout extends ProviderOperation {
  @Column('uuid')
  payeeId!: string;

  /** Counts the payee's payouts from 1. Only the last can be unsent, so the provider sees no gap. */
  @Column('integer')
  sequence!: number;

  /** Null, like `methodId`, `last4` and `providerError`, once the payee's details are erased. */
  @Column('text', { nullable: true })
  customerId!: string | null;

  @Column('text', { nullable: true })
  methodId!: string | null;

  @Column('text', { nullable: true })
  last4!: string | null;

  /** Follows the balance until the provider has the payout, and is 0 while nothing may be sent. */
  @Column('integer')
  amount!: number;

  /** Each amount that the provider was asked for, noted first, since its reply may be lost. */
  @Column('integer', { array: true })
  sentAmounts!: number[];

  /** The money of a doubtful payout may have left, and only an operator can say. */
  @Column('text')
  state!: 'unsent' | 'waiting' | 'doubtful' | 'done' | 'failed';

  @Column('text', { nullable: true })
  providerError!: string | null;

  /** The provider has said its last word, which it never changes. */
  @Column('boolean')
  finalAtProvider!: boolean;
}
