import type { Photo } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('messages')
export class Message {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') threadId!: string;
  @Column('int') position!: number;
  @Column('uuid') senderId!: string;
  @Column('uuid') recipientId!: string;
  @Column('text') localId!: string;
  @Column('text') text!: string;
  @Column('jsonb', { nullable: true }) image!: Photo | null;
  @Column('boolean') removed!: boolean;
  @Column('timestamptz') sentAt!: Date;
  @Column('timestamptz', { nullable: true }) readAt!: Date | null;
}
