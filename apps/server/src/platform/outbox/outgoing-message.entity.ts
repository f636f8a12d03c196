import { Column, Entity, PrimaryColumn } from 'typeorm';

export type Channel = 'mail' | 'sms';

@Entity('outgoing_messages')
export class OutgoingMessage {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') channel!: Channel;
  @Column('text') recipient!: string;
  @Column('text', { nullable: true }) subject!: string | null;
  @Column('text') text!: string;
  @Column('uuid', { nullable: true }) aboutId!: string | null;
  @Column('int') attempts!: number;
  @Column('timestamptz') sendAt!: Date;
  @Column('timestamptz') expiresAt!: Date;
}
