import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('threads')
export class Thread {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('int') messageCount!: number;
  @Column('timestamptz') lastMessageAt!: Date;
  /** Set where an enquiry opened it. */
  @Column('timestamptz', { nullable: true }) enquiredAt!: Date | null;
}
