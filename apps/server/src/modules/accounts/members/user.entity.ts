import type { DistanceUnit, MemberRole } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { Refusal, type Tx } from '#platform';

@Entity('users')
export class User {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') role!: MemberRole;
  @Column('text') displayName!: string;
  @Column('text', { nullable: true }) photoUrl!: string | null;
  @Column('text', { nullable: true }) email!: string | null;
  @Column('boolean') emailConfirmed!: boolean;
  /** An email that its real owner took back. It serves for signing in until another is confirmed. */
  @Column('text', { nullable: true }) releasedEmail!: string | null;
  /** In E.164 form, and always confirmed by a code. */
  @Column('text', { nullable: true }) phone!: string | null;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  @Column('boolean') setupFinished!: boolean;
  @Column('boolean') alertsBySms!: boolean;
  @Column('boolean') alertsByMail!: boolean;
  @Column('text') distanceUnit!: DistanceUnit;
  /** Given only once a phone's clock has differed from their home's. */
  @Column('text', { nullable: true }) phoneTimeZone!: string | null;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) suspendedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) deletedAt!: Date | null;
  /** Neither suspended nor deleted. The database computes it. */
  @Column({ type: 'boolean', insert: false, update: false }) active!: boolean;
}

/** Every change starts here, so none can land on an account that is being deleted. */
export async function lockUser(tx: Tx, id: string): Promise<User> {
  const [user] = await tx.entities(User, { id }, sql`AND deleted_at IS NULL FOR NO KEY UPDATE`);
  if (!user) throw Refusal.notFound('person');
  return user;
}

/** A notice refers to members, and so waits for their deletion. Take this before a row that it erases. */
export function holdOffDeletion(tx: Tx, ...ids: string[]): Promise<unknown> {
  return tx.rows(sql`SELECT FROM users WHERE id = ANY(${ids}) ORDER BY id FOR KEY SHARE`);
}
