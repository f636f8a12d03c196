import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One area that a listed caregiver travels to, for one type of care. */
@Entity('search_entries')
export class SearchEntry {
  @PrimaryColumn('uuid') caregiverId!: string;
  @PrimaryColumn('int') area!: number;
  @PrimaryColumn('smallint') care!: number;
  @Column('double precision') x!: number;
  @Column('double precision') y!: number;
  @Column('double precision') z!: number;
  @Column('double precision') reach!: number;
  @Column('smallint') band!: number;
  @Column('real') east!: number;
  @Column('bigint') traits!: number;
  @Column('bigint') weekBlocks!: number;
  @Column('int') ratingKey!: number;
  @Column('int') hourlyRate!: number;
  @Column('smallint') merit!: number;
  @Column('smallint') starTenths!: number;
  @Column('text') timeZone!: string;
}
