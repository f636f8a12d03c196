import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A write that went through under an idempotency key. */
@Entity('saved_writes')
export class SavedWrite {
  @PrimaryColumn('uuid') callerId!: string;
  @PrimaryColumn('text') key!: string;
  /** As "POST /jobs". */
  @Column('text') route!: string;
  /** A digest of what was sent. Empty for a key in the body, which matches any request. */
  @Column('text') fingerprint!: string;
  /** What was made or changed, where the answer is read afresh. */
  @Column('uuid', { nullable: true }) subjectId!: string | null;
  /** The reply as JSON, where no route can read it afresh. */
  @Column('text', { nullable: true }) answer!: string | null;
  /** Null for a key in the body, which lasts as long as the account. */
  @Column('timestamptz', { nullable: true }) expiresAt!: Date | null;
}
