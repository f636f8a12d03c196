import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Whoever reads a member's unconfirmed email wants it freed, and an operator has yet to decide. */
@Entity('email_claims')
export class EmailClaim {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('text') email!: string;
  @Column('timestamptz') createdAt!: Date;
}
