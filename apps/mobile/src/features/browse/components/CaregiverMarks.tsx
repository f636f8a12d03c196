import {
  CARE_TYPES,
  careTypeNames,
  CERTIFICATE_PROOFS,
  countText,
  isRoleTag,
  numberText,
  proofNames,
  proofsOf,
  type CaregiverSummaryReply,
  type Proof,
} from '@tendnest/shared';
import type { ComponentProps, ReactElement } from 'react';
import { Icon, Row, Text, type Glyph, type Pill } from '@/components';

interface Props {
  caregiver: CaregiverSummaryReply;
}

export function careTypesText({ careTypes }: CaregiverSummaryReply): string {
  if (CARE_TYPES.every((type) => careTypes.includes(type))) return 'All types of care';
  return careTypes.map((type) => careTypeNames[type].replace(' ', '\u00a0')).join(', ');
}

type Badge = ComponentProps<typeof Pill>;

const BADGES_NAMED = 4;

function proofIcon(proof: Proof): Glyph {
  if (proof === 'identity') return 'id-card-outline';
  if (proof === 'background_report') return 'document-text-outline';
  return isRoleTag(proof) ? 'shield-checkmark-outline' : 'ribbon-outline';
}

/** Rounds down, so that it never claims more than was checked. */
function shortSpan(months = 0): string {
  return months < 12 ? `${months} mo` : countText(Math.floor(months / 12), 'yr');
}

/** What has been verified, by name. Those in `first` lead, in that order. */
export function badgesOf(caregiver: CaregiverSummaryReply, first: Proof[] = []): Badge[] {
  const held = proofsOf(caregiver);
  const ordered = [...new Set([...first.filter((proof) => held.includes(proof)), ...held])];
  const leadingTag = ordered.find(isRoleTag);
  const badges = ordered.map((proof): Badge => ({
    tone: 'success',
    icon: proofIcon(proof),
    label:
      proof === leadingTag
        ? `${proofNames[proof]} · ${shortSpan(caregiver.verifiedTagMonths?.[proof])} verified`
        : proofNames[proof],
  }));
  if (caregiver.verifiedExperience && !held.some(isRoleTag)) {
    badges.push({
      tone: 'success',
      icon: 'shield-checkmark-outline',
      label: 'Verified experience',
    });
  }
  if (
    caregiver.verifiedCertifications > 0 &&
    !CERTIFICATE_PROOFS.some((type) => held.includes(type))
  ) {
    const label = countText(caregiver.verifiedCertifications, 'certification');
    badges.push({ tone: 'success', icon: 'ribbon-outline', label });
  }
  const unnamed = badges.splice(BADGES_NAMED).length;
  if (unnamed > 0) badges.push({ label: `+${unnamed} more` });
  if (caregiver.pendingVerification) {
    badges.push({ tone: 'warning', icon: 'time-outline', label: 'Pending verification' });
  }
  return badges;
}

export function CaregiverRating({ caregiver: { ratingAvg, ratingCount } }: Props): ReactElement {
  const stars = ratingAvg === null ? undefined : numberText(ratingAvg, 1);
  const spoken = stars ? `${stars} stars from ${countText(ratingCount, 'review')}` : 'New';
  return (
    <Row gap={4} role="img" aria-label={spoken}>
      <Icon name={stars ? 'star' : 'sparkles'} size={14} colour={stars ? 'star' : 'info'} />
      <Text variant="label" colour={stars ? 'text' : 'info'}>
        {stars ?? 'New'}
      </Text>
      {stars ? <Text variant="small">({numberText(ratingCount)})</Text> : null}
    </Row>
  );
}
