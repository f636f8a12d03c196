import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The provider's token for a card. A removed one stays, so that receipts can still name it. */
@Entity('cards')
export class StoredCard {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerId!: string;

  @Column('text')
  methodId!: string;

  @Column('text')
  label!: string;

  @Column('integer', { nullable: true })
  expiryMonth!: number | null;

  @Column('integer', { nullable: true })
  expiryYear!: number | null;

  @Column('boolean')
  isDefault!: boolean;

  /** Why its latest payment failed, until a hold on it succeeds. */
  @Column('text', { nullable: true })
  failure!: string | null;

  @Column('timestamptz', { nullable: true })
  removedAt!: Date | null;
}
