import { Column, Entity } from 'typeorm';
import { ProviderOperation } from '../provider/provider-operation.entity';

/** One visit to the provider's card page. */
@Entity('card_setups')
export class CardSetup extends ProviderOperation {
  @Column('uuid')
  ownerId!: string;

  @Column('text')
  status!: 'waiting' | 'saved' | 'failed';

  @Column('uuid', { nullable: true })
  cardId!: string | null;

  @Column('text', { nullable: true })
  reason!: string | null;
}
