import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('streets')
export class Street {
  /** A digest of its name and area. */
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') town!: string;
  @Column('text') region!: string;
  @Column('text') postcode!: string;
  @Column('text') country!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
  @Column('tsvector') words!: string;
}
