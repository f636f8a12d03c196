import { Column, Entity, PrimaryColumn } from 'typeorm';

/** What a listed caregiver's card shows. */
@Entity('search_cards')
export class SearchCard {
  @PrimaryColumn('uuid') caregiverId!: string;
  /** JSON, kept as text so that the index can hold it. */
  @Column('text') card!: string;
}
