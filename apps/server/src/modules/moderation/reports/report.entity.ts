import type { ReportKind, ReportReason, ReportSummary } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('reports')
export class Report {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') kind!: ReportKind;
  @Column('uuid') subjectId!: string;
  /** Whose content it is. */
  @Column('uuid') authorId!: string;
  /** Null where the screening of public text raised it. */
  @Column('uuid', { nullable: true }) reporterId!: string | null;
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
