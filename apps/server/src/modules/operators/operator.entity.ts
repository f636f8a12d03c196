import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('operators')
export class Operator {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') email!: string;
  @Column('text') passwordHash!: string;
  /** The row stays, so that the audit log keeps their name. */
  @Column('timestamptz', { nullable: true }) removedAt!: Date | null;
}

@Entity('operator_logins')
export class OperatorLogin {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') operatorId!: string;
  @Column('text') tokenDigest!: string;
  @Column('timestamptz') expiresAt!: Date;
}
