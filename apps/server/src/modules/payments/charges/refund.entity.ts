import { Column, Entity } from 'typeorm';
import { ProviderOperation } from '../provider/provider-operation.entity';

@Entity('refunds')
export class Refund extends ProviderOperation {
  @Column('uuid')
  chargeId!: string;

  @Column('uuid')
  holdId!: string;

  @Column('integer')
  amount!: number;

  /** A failed refund waits for an operator, whose retry replaces it. */
  @Column('text')
  state!: 'waiting' | 'done' | 'failed' | 'replaced';

  /** An operator said how it ended, which only news of its success overrules. */
  @Column('boolean', { default: false })
  closedByHand?: boolean;
}
