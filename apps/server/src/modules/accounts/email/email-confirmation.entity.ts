import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A member's latest confirmation link. A new address stays here until the link is used. */
@Entity('email_confirmations')
export class EmailConfirmation {
  @PrimaryColumn('uuid') userId!: string;
  @Column('text') email!: string;
  @Column('text') tokenDigest!: string;
  @Column('timestamptz') expiresAt!: Date;
}
