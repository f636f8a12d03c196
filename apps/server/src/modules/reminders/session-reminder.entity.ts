import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A session's next reminder, under the session's id. A trigger on `sessions` makes and resets it. */
@Entity('session_reminders')
export class SessionReminder {
  @PrimaryColumn('uuid') id!: string;
  /** Null while it is still to be planned. */
  @Column('text', { nullable: true }) ahead!: 'day' | 'hour' | null;
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
}
