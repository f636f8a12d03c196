import type { NotificationSubject } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Everyone who is told the same thing shares its id, so one socket event serves them all. */
@Entity('notifications')
export class Notification {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('uuid') id!: string;
  @Column('text') kind!: string;
  @Column('text') title!: string;
  @Column('text') body!: string;
  @Column('text', { nullable: true }) namelessBody!: string | null;
  /** What has happened since, which is read after the body. */
  @Column('text', { nullable: true }) postscript!: string | null;
  /** It has left the inbox, but the link in its mail still opens its subject. */
  @Column('boolean') hidden!: boolean;
  @Column('jsonb', { nullable: true }) subject!: NotificationSubject | null;
  @Column('boolean') urgent!: boolean;
  @Column('boolean') read!: boolean;
  /** Seeing its subject in the app counts as reading it. */
  @Column('boolean') readOnSight!: boolean;
  @Column('uuid', { nullable: true }) aboutId!: string | null;
  @Column('text', { nullable: true }) key!: string | null;
  @Column('timestamptz') createdAt!: Date;
}
