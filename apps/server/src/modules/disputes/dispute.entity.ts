import type { DisputeOutcome, DisputeReason } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('disputes')
export class Dispute {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') sessionId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') reason!: DisputeReason;
  @Column('timestamptz') openedAt!: Date;
  @Column('text') clientAccount!: string;
  @Column('text', { nullable: true }) caregiverAccount!: string | null;
  @Column('timestamptz', { nullable: true }) answeredAt!: Date | null;
  @Column('text', { nullable: true }) outcome!: DisputeOutcome | null;
  /** What the family was let off or given back. */
  @Column('integer', { nullable: true }) returned!: number | null;
  @Column('text', { nullable: true }) decisionNote!: string | null;
  @Column('timestamptz', { nullable: true }) decidedAt!: Date | null;
}
