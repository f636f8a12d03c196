import type { AuditMatter } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('audit_entries')
export class AuditLogEntry {
  @PrimaryColumn('uuid') id!: string;
  @Column('timestamptz') at!: Date;
  @Column('uuid') operatorId!: string;
  @Column('text') action!: string;
  @Column('text') summary!: string;
  @Column('uuid', { nullable: true }) subjectId!: string | null;
  /** Names are looked up on reading, so that they go with the account. */
  @Column('uuid', { array: true }) memberIds!: string[];
  @Column('jsonb', { nullable: true }) matter!: AuditMatter | null;
  /** When the action's reason is erased, if it was typed after one of its members had left. */
  @Column('timestamptz', { nullable: true }) checkAt!: Date | null;
}
