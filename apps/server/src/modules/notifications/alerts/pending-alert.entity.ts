import type { AlertKind } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The mail and SMS that are still to go for one member's notification. */
@Entity('pending_alerts')
export class PendingAlert {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('uuid') notificationId!: string;
  @Column('text') kind!: AlertKind;
  @Column('text', { nullable: true }) key!: string | null;
  @Column('boolean') vital!: boolean;
  /** The mail has had its turn, and the SMS waits for the morning. */
  @Column('boolean') mailed!: boolean;
  @Column('timestamptz', { nullable: true }) deadline!: Date | null;
  @Column('integer') usefulForMs!: number;
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
}
