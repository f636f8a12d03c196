import type { LedgerAccount } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('ledger_lines')
export class LedgerLine {
  @PrimaryColumn('timestamptz') at!: Date;
  @PrimaryColumn('uuid') entryId!: string;
  @PrimaryColumn('smallint') line!: number;
  @Column('text') kind!: string;
  @Column('uuid', { nullable: true }) chargeId!: string | null;
  @Column('uuid', { nullable: true }) payoutId!: string | null;
  @Column('text') account!: LedgerAccount;
  @Column('uuid', { nullable: true }) memberId!: string | null;
  /** A debit is above zero and a credit below. */
  @Column('int') amount!: number;
}
