import type { ReportKind, ReportReason, ReportSummary } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('reports')
export class Report {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') kind!: ReportKind;
  @Column('uuid') subjectId!: string;
  /** Whose content it is. */
  @Column('uuid') authorId!: string;
  @Column('uuid') reporterId!: string;
  @Column('text') reason!: ReportReason;
  @Column('text') details!: string;

  /** A copy, so that editing or deleting the content hides nothing from the operator. */
  @Column('text') text!: string;
  @Column('int', { nullable: true }) stars!: number | null;
  /** Held for operators while the report is open. */
  @Column('uuid', { nullable: true }) mediaId!: string | null;

  @Column('text') status!: ReportSummary['status'];
  @Column('timestamptz') createdAt!: Date;
  @Column('text', { nullable: true }) decision!: string | null;
  @Column('timestamptz', { nullable: true }) decidedAt!: Date | null;
}
