import { Column, Entity, PrimaryColumn } from 'typeorm';

/** There is one, under their id, for each caregiver who wants the daily mail of new jobs. */
@Entity('job_digests')
export class JobDigest {
  @PrimaryColumn('uuid') id!: string;
  /** Jobs posted after this are new. */
  @Column('timestamptz') coveredUntil!: Date;
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
}
