import {
  countText,
  firstNameOf,
  monthsText,
  type CaregiverSummaryReply,
  type ShownClaim,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Fact, ItemRow, RowGroup } from '@/components';
import type { CheckTopic } from './CheckSheet';

const verified = (kind: ShownClaim['kind']) => (claim: ShownClaim) =>
  claim.kind === kind && claim.status === 'verified';

interface Props {
  caregiver: CaregiverSummaryReply;
  onOpen: (topic: CheckTopic) => void;
}

export function Badges({ caregiver, onOpen }: Props): ReactElement {
  const { verifiedExperience, verifiedMonths, verifiedCertifications, pendingVerification } =
    caregiver;
  const badges = (
    [
      {
        held: verifiedExperience,
        look: { icon: 'shield-checkmark', tone: 'success' },
        title: 'Verified experience',
        subtitle: `${monthsText(verifiedMonths)}, checked by Tendnest`,
        covers: verified('experience'),
      },
      {
        held: verifiedCertifications > 0,
        look: { icon: 'ribbon', tone: 'success' },
        title: countText(verifiedCertifications, 'verified certification'),
        subtitle: 'Checked, and still in date',
        covers: verified('certification'),
      },
      {
        held: pendingVerification,
        look: { icon: 'time-outline', tone: 'warning' },
        title: 'Pending verification',
        subtitle: 'Sent to us, but not checked yet',
        covers: ({ status }: ShownClaim) => status === 'submitted',
      },
    ] as const
  ).filter(({ held }) => held);
  return (
    <Column gap={8}>
      <RowGroup>
        {badges.map(({ look, title, subtitle, covers }) => (
          <ItemRow
            key={title}
            {...look}
            title={title}
            subtitle={subtitle}
            onPress={() => onOpen({ title, covers })}
          />
        ))}
        {badges.length === 0 && (
          <ItemRow
            icon="shield-outline"
            tone="neutral"
            title="Nothing verified yet"
            subtitle={`This profile is in ${firstNameOf(caregiver)}'s own words.`}
          />
        )}
      </RowGroup>
      <Fact icon="information-circle-outline">Tendnest doesn't check criminal records.</Fact>
    </Column>
  );
}
