import { Column, Entity } from 'typeorm';
import { ProviderOperation } from '../provider/provider-operation.entity';

@Entity('payouts')
export class Payout extends ProviderOperation {
  @Column('uuid')
  payeeId!: string;

  /** Null, like `last4`, once the payee's details are erased. */
  @Column('text', { nullable: true })
  methodId!: string | null;

  @Column('text', { nullable: true })
  last4!: string | null;

  @Column('integer')
  amount!: number;

  @Column('text')
  state!: 'waiting' | 'done' | 'failed';
}
