import type { MoneyConcernKind } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An item on the operators' needs-attention list. */
@Entity('money_concerns')
export class MoneyConcern {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') kind!: MoneyConcernKind;
  /** A charge, hold, refund, payout or payee. */
  @Column('uuid') subjectId!: string;
  @Column('timestamptz') since!: Date;
  /** Null for somebody whom a restore has lost. */
  @Column('uuid', { nullable: true }) memberId!: string | null;
  @Column('uuid', { nullable: true }) chargeId!: string | null;
  @Column('text', { nullable: true }) providerId!: string | null;
  @Column('int') amount!: number;
  @Column('text') detail!: string;
}
