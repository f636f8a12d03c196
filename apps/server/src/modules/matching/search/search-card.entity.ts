import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A listed caregiver's card. Both parts are JSON, kept as text. */
@Entity('search_cards')
export class SearchCard {
  @PrimaryColumn('uuid') caregiverId!: string;
  /** What every family sees, as it is sent. */
  @Column('text') face!: string;
  /** What a family's distance and reasons are worked out from. Never sent. */
  @Column('text') facts!: string;
}
