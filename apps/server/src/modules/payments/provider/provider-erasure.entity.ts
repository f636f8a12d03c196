import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A card, bank account or customer that the provider has yet to forget. */
@Entity('provider_erasures')
export class ProviderErasure {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  kind!: 'method' | 'customer';

  @Column('text')
  providerId!: string;

  @Column('timestamptz')
  eraseAt!: Date;
}
