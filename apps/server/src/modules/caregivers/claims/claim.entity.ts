import type {
  CareType,
  CertificateType,
  CheckMethod,
  ClaimStatus,
  FullClaim,
  ReferenceAnswer,
  RoleTag,
} from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Something that an operator can verify. Columns that its kind does not use are empty or null. */
@Entity('caregiver_claims')
export class Claim {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') kind!: FullClaim['kind'];
  @Column('text') status!: ClaimStatus;
  /** Rises whenever what an operator would check has changed. */
  @Column('int') version!: number;

  @Column('text') title!: string;
  @Column('text', { nullable: true }) careType!: CareType | null;
  @Column('text', { array: true }) tags!: RoleTag[];
  @Column('text') details!: string;
  @Column('text', { nullable: true }) startMonth!: string | null;
  @Column('text', { nullable: true }) endMonth!: string | null;
  @Column('text', { nullable: true }) certificateType!: CertificateType | null;
  @Column('text') issuer!: string;
  @Column('date', { nullable: true }) issuedOn!: string | null;
  @Column('date', { nullable: true }) expiresOn!: string | null;
  /** For a new cover, the photo itself, which belongs to the profile. */
  @Column('uuid', { nullable: true }) evidenceId!: string | null;
  @Column('uuid', { nullable: true }) selfieId!: string | null;

  @Column('jsonb', { nullable: true }) referee!: FullClaim['referee'];
  /** Of the token in the reference's link, until it is used. */
  @Column('text', { nullable: true }) referenceDigest!: string | null;
  @Column('timestamptz', { nullable: true }) referenceAskedAt!: Date | null;
  @Column('jsonb', { nullable: true }) referenceAnswer!: ReferenceAnswer | null;
  /** The reference agreed to it, and so did an operator. */
  @Column('boolean') wordsShown!: boolean;

  @Column('boolean') priority!: boolean;
  @Column('timestamptz') submittedAt!: Date;
  /** Why a pending claim waits for its owner to send a new file. */
  @Column('text', { nullable: true }) scanRequest!: string | null;
  @Column('text', { nullable: true }) checkedBy!: CheckMethod | null;
  @Column('date', { nullable: true }) checkedOn!: string | null;
  @Column('boolean') needsReview!: boolean;
  @Column('text', { nullable: true }) rejectionReason!: string | null;
  /** The last rejection took a badge away. */
  @Column('boolean') takenBack!: boolean;

  @Column('timestamptz', { nullable: true }) warnAt!: Date | null;
  @Column('timestamptz', { nullable: true }) expireAt!: Date | null;
  @Column('timestamptz', { nullable: true }) eraseFilesAt!: Date | null;
}
