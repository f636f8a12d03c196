import type { QueuedSupportRequest } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('support_requests')
export class SupportRequest {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid', { nullable: true }) memberId!: string | null;
  /** Stands in for the member where the writer was not signed in. */
  @Column('text', { nullable: true }) email!: string | null;
  /** An operator wrote first, so it has an answer and no text. */
  @Column('boolean', { default: false }) letter!: boolean;
  @Column('uuid', { nullable: true }) replyTo!: string | null;
  @Column('text') text!: string;
  @Column('jsonb', { nullable: true }) ad!: QueuedSupportRequest['ad'];
  @Column('timestamptz') createdAt!: Date;
  @Column('text') answer!: string;
  @Column('timestamptz', { nullable: true }) closedAt!: Date | null;
}
