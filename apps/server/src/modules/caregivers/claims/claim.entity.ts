import type { CareType, CheckMethod, ClaimKind, ClaimStatus, FullClaim } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An experience entry or a certification. */
@Entity('caregiver_claims')
export class Claim {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') kind!: ClaimKind;
  @Column('text') status!: ClaimStatus;
  /** Rises whenever what an operator would check has changed. */
  @Column('int') version!: number;

  @Column('text') title!: string;
  @Column('text', { nullable: true }) careType!: CareType | null;
  @Column('text') details!: string;
  @Column('text', { nullable: true }) startMonth!: string | null;
  @Column('text', { nullable: true }) endMonth!: string | null;
  @Column('jsonb', { nullable: true }) referee!: FullClaim['referee'];
  @Column('text') issuer!: string;
  @Column('date', { nullable: true }) expiresOn!: string | null;
  @Column('uuid', { nullable: true }) evidenceId!: string | null;

  @Column('boolean') priority!: boolean;
  @Column('timestamptz') submittedAt!: Date;
  @Column('text', { nullable: true }) checkedBy!: CheckMethod | null;
  @Column('date', { nullable: true }) checkedOn!: string | null;
  @Column('text', { nullable: true }) rejectionReason!: string | null;

  @Column('timestamptz', { nullable: true }) warnAt!: Date | null;
  @Column('timestamptz', { nullable: true }) expireAt!: Date | null;
}
