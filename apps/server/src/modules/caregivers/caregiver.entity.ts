import type {
  CareType,
  CertificateType,
  PersonalityTrait,
  RoleTag,
  SpokenLanguage,
} from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

const GENERATED = { type: 'boolean', insert: false, update: false } as const;

@Entity('caregivers')
export class Caregiver {
  /** The member's id. */
  @PrimaryColumn('uuid') id!: string;
  @Column('text') headline!: string;
  @Column('text') bio!: string;
  @Column('text', { array: true }) personality!: PersonalityTrait[];
  @Column('text', { array: true }) careTypes!: CareType[];
  @Column('int') yearsExperience!: number;
  /** In cents; zero until it is stated. */
  @Column('int') hourlyRate!: number;
  /** Has only the types of care that are offered at another rate. */
  @Column('jsonb') rates!: Partial<Record<CareType, number>>;
  @Column('text', { array: true }) languages!: SpokenLanguage[];
  @Column('boolean') nonSmoker!: boolean;
  @Column('boolean') hasCar!: boolean;

  /** Already snapped: the exact position of a caregiver's home is never stored. */
  @Column('double precision', { nullable: true }) lat!: number | null;
  @Column('double precision', { nullable: true }) lng!: number | null;
  @Column('text') town!: string;
  @Column('text') timeZone!: string;
  @Column('int') radiusKm!: number;

  /** The first is the cover. */
  @Column('uuid', { array: true }) photoIds!: string[];
  @Column('text', { nullable: true }) photoPlaceholder!: string | null;
  @Column('uuid', { nullable: true }) videoId!: string | null;

  @Column('boolean') paused!: boolean;
  @Column('boolean') complete!: boolean;
  @Column('boolean') accountActive!: boolean;
  /** Complete, not paused, and neither suspended nor closed. */
  @Column(GENERATED) readonly listed!: boolean;

  @Column('boolean') verifiedExperience!: boolean;
  @Column('int') verifiedMonths!: number;
  /** The kinds of care in which a role is verified. */
  @Column('text', { array: true }) verifiedCareTypes!: CareType[];
  /** Has only the tags of verified roles, each with at least one month. */
  @Column('jsonb') verifiedTagMonths!: Partial<Record<RoleTag, number>>;
  @Column('int') verifiedCertifications!: number;
  @Column('text', { array: true }) verifiedCertificateTypes!: CertificateType[];
  /** The identity is verified, and the cover is the approved photo. */
  @Column('boolean') identityVerified!: boolean;
  /** The cover that an operator last matched to the verified identity. */
  @Column('uuid', { nullable: true }) approvedPhotoId!: string | null;
  @Column('boolean') backgroundReportVerified!: boolean;
  /** A role or a certificate waits for its check. */
  @Column('boolean') pendingVerification!: boolean;
  /** What "verified only" asks for: verified experience, and nothing pending. */
  @Column(GENERATED) readonly fullyVerified!: boolean;

  @Column('double precision', { nullable: true }) ratingAvg!: number | null;
  @Column('int') ratingCount!: number;
  @Column('double precision') rankingScore!: number;
}
