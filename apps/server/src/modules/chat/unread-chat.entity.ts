import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Exists from a sender's first unread message until the recipient has read them all. */
@Entity('unread_chats')
export class UnreadChat {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') recipientId!: string;
  @Column('uuid') senderId!: string;
  /** Null once the recipient has been told. */
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
}
