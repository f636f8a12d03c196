import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Tx } from '#platform';

@Entity('operators')
export class Operator {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') email!: string;
  @Column('text') passwordHash!: string;
  /** Null for an operator from before the second factor, until they enrol. */
  @Column('text', { nullable: true }) totpSecret!: string | null;
  /** The half minute of the last code accepted. Only later ones work. */
  @Column('int') totpUsedStep!: number;
  /** The row stays, so that the audit log keeps their name. */
  @Column('timestamptz', { nullable: true }) removedAt!: Date | null;
}

export function lockOperator(tx: Tx, id: string): Promise<Operator> {
  return tx.manager.findOneOrFail(Operator, { where: { id }, lock: { mode: 'for_no_key_update' } });
}

@Entity('operator_logins')
export class OperatorLogin {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') operatorId!: string;
  @Column('text') tokenDigest!: string;
  @Column('timestamptz') expiresAt!: Date;
}
