import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One signed-in phone. */
@Entity('logins')
export class Login {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  /** Of the part that all this login's refresh tokens share, by which a spent one is known. */
  @Column('text') chainDigest!: string;
  @Column('text') accessDigest!: string;
  @Column('timestamptz') accessExpiresAt!: Date;
  @Column('text') refreshDigest!: string;
  @Column('timestamptz') refreshExpiresAt!: Date;
  /** Of the refresh token just spent, until the phone shows that the new pair reached it. */
  @Column('text', { nullable: true }) retryDigest!: string | null;
  /** With the spent token, this gives the same new pair again. */
  @Column('text') salt!: string;
  /** Where a push service would reach this phone. It goes with the sign-in. */
  @Column('text', { nullable: true }) pushToken!: string | null;
}
