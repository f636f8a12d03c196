import type { Address, CancelReason, CareType, SessionStatus } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A session is `proposed`, and on nobody's schedule, until its booking is paid for. */
export type StoredSessionStatus = SessionStatus | 'proposed';

export type AttendanceMark = 'on_time' | 'late' | 'no_show' | 'late_cancellation';

/** Its id is also that of its charge and of its reserved time. */
@Entity('sessions')
export class CareSession {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') bookingId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') careType!: CareType;
  @Column('timestamptz') startsAt!: Date;
  @Column('timestamptz') endsAt!: Date;
  /** Its start in the job's timetable, once it has been given another. */
  @Column('timestamptz', { nullable: true }) movedFrom!: Date | null;
  /** The client moved it from inside 24 hours, so their cancelling it is always late. */
  @Column('boolean', { default: false }) movedLate!: boolean;
  /** Null where it is the job's. */
  @Column('jsonb', { nullable: true }) address!: Address | null;
  @Column('integer') rate!: number;
  /** The price of the care. It falls when a missed session is checked into. */
  @Column('integer') amount!: number;
  @Column('text') status!: StoredSessionStatus;
  @Column('text', { nullable: true }) attendance!: AttendanceMark | null;

  @Column('timestamptz', { nullable: true }) checkInAt!: Date | null;
  @Column('double precision', { nullable: true }) checkInLat!: number | null;
  @Column('double precision', { nullable: true }) checkInLng!: number | null;
  @Column('integer', { nullable: true }) checkInDistanceM!: number | null;
  /** The client vouched for the arrival, so there is no position. */
  @Column('boolean', { default: false }) arrivalConfirmed!: boolean;

  @Column('timestamptz', { nullable: true }) checkOutAt!: Date | null;
  @Column('double precision', { nullable: true }) checkOutLat!: number | null;
  @Column('double precision', { nullable: true }) checkOutLng!: number | null;
  @Column('integer', { nullable: true }) checkOutDistanceM!: number | null;

  @Column('text', { nullable: true }) cancelReason!: CancelReason | null;
  /** Set once nothing more can happen: completed, cancelled, or still missed at its end. */
  @Column('timestamptz', { nullable: true }) closedAt!: Date | null;
  /** When it becomes missed, closes as missed, or completes with no check-out. */
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
}
