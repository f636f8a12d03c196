import { Column, Entity, PrimaryColumn } from 'typeorm';

export interface SessionMarks {
  /** The reference of the charge that is held for it. */
  heldAs?: string;
  /** The caregiver was not free for it when the client asked. */
  leftOut?: boolean;
}

/** What a private job has besides its terms and status, which are in the job of the same id. */
@Entity('booking_requests')
export class BookingRequest {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') caregiverId!: string;
  /** By each marked session's start, as ISO text. */
  @Column('jsonb') sessions!: Record<string, SessionMarks>;
  /** The hold was placed, so the caregiver has heard of it. */
  @Column('boolean') sent!: boolean;
  @Column('boolean') declined!: boolean;
  @Column('integer', { nullable: true }) namedRate!: number | null;
  @Column('text') note!: string;
}
