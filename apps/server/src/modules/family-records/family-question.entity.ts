import { Column, Entity, PrimaryColumn } from 'typeorm';

/** After this session, its caregiver was asked whether she would work there again. */
@Entity('family_questions')
export class FamilyQuestion {
  @PrimaryColumn('uuid') sessionId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') bookingId!: string;
  @Column('timestamptz') sessionStart!: Date;
  @Column('timestamptz') closesAt!: Date;
  /** Neither answered nor skipped. */
  @Column('boolean', { default: true }) open!: boolean;
}
