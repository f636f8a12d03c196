import type { BookingStatus, CancelReason } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Retimings } from '#modules/jobs';

@Entity('bookings')
export class Booking {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') jobId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  /** Of the sessions that are still to be added. Each session keeps its own. */
  @Column('integer') rate!: number;
  @Column('text') status!: BookingStatus;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) confirmedAt!: Date | null;
  /** When an unpaid booking stops reserving its caregiver. */
  @Column('timestamptz', { nullable: true }) expiresAt!: Date | null;
  /** When the next session comes within the 12 weeks; null once none is left to generate. */
  @Column('timestamptz', { nullable: true }) extendAt!: Date | null;
  /** How the sessions that are still to be added depart from the job's timetable. */
  @Column('jsonb') retimings!: Retimings;
  /** Cancelled periods in which no session is added. */
  @Column('jsonb') breaks!: { fromMs: number; beforeMs: number }[];
  /** Why it was cut short. It stays confirmed while an earlier session is still open. */
  @Column('text', { nullable: true }) endReason!: CancelReason | null;
}
