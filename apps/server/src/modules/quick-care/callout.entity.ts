import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The SMS and mail that tell one caregiver of one request. Kept for a day, to count repeats. */
@Entity('quick_care_callouts')
export class Callout {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') jobId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('timestamptz') plannedAt!: Date;
  /** Null once it has gone. */
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
}
