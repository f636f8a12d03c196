import { Entity, PrimaryColumn } from 'typeorm';

/** A known spelling, against which typos are corrected. */
@Entity('street_words')
export class StreetWord {
  @PrimaryColumn('text') word!: string;
}
