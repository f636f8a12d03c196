import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A caregiver with no slots has no row. */
@Entity('usual_weeks')
export class UsualWeek {
  @PrimaryColumn('uuid') caregiverId!: string;
  /** Wall-clock minutes from Sunday 00:00, as "{[540,1020)}". */
  @Column('int4multirange') minutes!: string;
}
