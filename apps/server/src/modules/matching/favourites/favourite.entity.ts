import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('favourites')
export class Favourite {
  @PrimaryColumn('uuid') clientId!: string;
  @PrimaryColumn('uuid') caregiverId!: string;
  /** Orders the list. */
  @Column('uuid') id!: string;
}
