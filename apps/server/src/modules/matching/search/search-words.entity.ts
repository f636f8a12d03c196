import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The words by which a listed caregiver is found, in the areas that they travel to. */
@Entity('search_words')
export class SearchWords {
  @PrimaryColumn('uuid') caregiverId!: string;
  @Column('int', { array: true }) areas!: number[];
  @Column('tsvector') words!: string;
}
