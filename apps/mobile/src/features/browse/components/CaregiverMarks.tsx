import {
  CARE_TYPES,
  careTypeNames,
  countText,
  numberText,
  type CaregiverSummaryReply,
} from '@tendnest/shared';
import type { ComponentProps, ReactElement } from 'react';
import { Icon, Row, Text, type Pill } from '@/components';

interface Props {
  caregiver: CaregiverSummaryReply;
}

export function careTypesText({ careTypes }: CaregiverSummaryReply): string {
  if (careTypes.length === CARE_TYPES.length) return 'All types of care';
  return careTypes.map((type) => careTypeNames[type].replace(' ', '\u00a0')).join(', ');
}

export function badgesOf(caregiver: CaregiverSummaryReply): ComponentProps<typeof Pill>[] {
  const badges: ComponentProps<typeof Pill>[] = [];
  if (caregiver.verifiedExperience) {
    badges.push({ tone: 'success', icon: 'shield-checkmark', label: 'Verified experience' });
  }
  if (caregiver.verifiedCertifications > 0) {
    const label = countText(caregiver.verifiedCertifications, 'certification');
    badges.push({ tone: 'success', icon: 'ribbon', label });
  }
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
