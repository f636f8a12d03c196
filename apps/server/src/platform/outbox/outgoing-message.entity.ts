import { Column, Entity, PrimaryColumn } from 'typeorm';

export type Channel = 'mail' | 'sms';

@Entity('outgoing_messages')
export class OutgoingMessage {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') channel!: Channel;
  @Column('text') recipient!: string;
  @Column('text', { nullable: true }) subject!: string | null;
  @Column('text') text!: string;
  /** What it says if the member whom it is about leaves. Without this, it is not sent then. */
  @Column('text', { nullable: true }) namelessText!: string | null;
  @Column('text', { nullable: true }) unsubscribeUrl!: string | null;
  @Column('uuid', { nullable: true }) aboutId!: string | null;
  @Column('uuid', { nullable: true }) notificationId!: string | null;
  @Column('text', { nullable: true }) key!: string | null;
  @Column('int') attempts!: number;
  @Column('boolean') goesFirst!: boolean;
  /** Why the last attempt failed. */
  @Column('text', { nullable: true }) fault!: string | null;
  /** Each channel has its own queue, so that a stalled mail server holds up no text message. */
  @Column('timestamptz', { nullable: true }) mailAt!: Date | null;
  @Column('timestamptz', { nullable: true }) smsAt!: Date | null;
  @Column('timestamptz') expiresAt!: Date;
}
