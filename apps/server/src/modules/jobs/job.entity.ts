import type { CareType, JobKind, JobStatus, WeeklySlot } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { Located } from '#modules/places';

@Entity('jobs')
export class Job extends Located {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') clientId!: string;
  @Column('text') careType!: CareType;
  @Column('text') kind!: JobKind;
  @Column('boolean') urgent!: boolean;
  /** A booking request, which only one caregiver sees. */
  @Column('boolean') direct!: boolean;
  @Column('boolean') verifiedOnly!: boolean;
  @Column('text') title!: string;
  @Column('text') description!: string;
  @Column('uuid', { array: true }) dependantIds!: string[];
  /** The first session's start. */
  @Column('timestamptz') startsAt!: Date;
  /** The time on the local clocks at which every session starts, unless there are `visits`. */
  @Column('time') startTime!: string;
  @Column('integer') durationMin!: number;
  @Column('integer', { array: true, nullable: true }) weekdays!: number[] | null;
  /** Each session of the week with its own hours, in order from Sunday. */
  @Column('jsonb', { nullable: true }) visits!: WeeklySlot[] | null;
  /** Sessions end at a time on the clocks, however many hours have really passed. */
  @Column('boolean') fixedEnd!: boolean;
  @Column('date', { nullable: true }) repeatsUntil!: string | null;
  /** The last session's end; null for a job with no last day. */
  @Column('timestamptz', { nullable: true }) endsAt!: Date | null;
  @Column('integer') rate!: number;
  /** Counts the edits that changed more than its words. */
  @Column('integer') termsVersion!: number;
  @Column('text') status!: JobStatus;
  /** Someone has applied, whatever became of that. */
  @Column('boolean') appliedTo!: boolean;
  @Column('uuid', { nullable: true }) bookingId!: string | null;
  @Column('boolean') hireConfirmed!: boolean;
  @Column('boolean') removed!: boolean;
  @Column('timestamptz', { nullable: true }) expiresAt!: Date | null;
  @Column('timestamptz') createdAt!: Date;
}
