import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Channel } from './outgoing-message.entity';

/** That a message never left, and why. It keeps neither the recipient nor the words. */
@Entity('abandoned_messages')
export class AbandonedMessage {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') channel!: Channel;
  @Column('text') fault!: string;
  @Column('timestamptz') abandonedAt!: Date;
}
