import {
  askedRate,
  careTypeNames,
  countText,
  PROFILE_STEPS,
  radiusText,
  videoLengthText,
  type ClaimKind,
  type ClaimStatus,
  type OwnCaregiverProfileReply,
  type ProfileStep,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup } from '@/components';
import { useStack } from '@/navigation';
import { useDistanceUnit, useMoney } from '@/services';
import { stepWords } from '../stepWords';

const STATUS_WORDS: Record<ClaimStatus, string> = {
  verified: 'verified',
  submitted: 'pending',
  rejected: 'not accepted',
  expired: 'expired',
};

/** "2 verified · 1 pending". */
function tally({ claims }: OwnCaregiverProfileReply, wanted: ClaimKind): string {
  return Object.entries(STATUS_WORDS)
    .flatMap(([each, word]) => {
      const { length } = claims.filter(({ kind, status }) => kind === wanted && status === each);
      return length > 0 ? `${length} ${word}` : [];
    })
    .join(' · ');
}

/** Each part of the profile, with what it holds now. */
export function StepRows({ profile }: { profile: OwnCaregiverProfileReply }): ReactElement {
  const { navigate } = useStack();
  const { rate } = useMoney();
  const unit = useDistanceUnit();
  const asked = askedRate(profile);
  const holds: Record<ProfileStep, string> = {
    about: 'Headline, bio and personality',
    offer: `${profile.careTypes.map((type) => careTypeNames[type]).join(', ')} · ${asked.isLowest ? 'from ' : ''}${rate(asked.amount)}`,
    area: `${profile.town} · within ${radiusText(profile.radiusKm, unit)}`,
    photos: countText(profile.photos.length, 'photo'),
    video: videoLengthText(profile.video?.durationSeconds ?? 0),
    experience: tally(profile, 'experience'),
    certification: tally(profile, 'certification'),
  };
  return (
    <RowGroup>
      {PROFILE_STEPS.map((step) => {
        const isMissing = profile.missingSteps.includes(step);
        return (
          <ItemRow
            key={step}
            icon={stepWords[step].icon}
            tone={isMissing ? 'neutral' : 'action'}
            title={stepWords[step].title}
            subtitle={isMissing ? stepWords[step].todo : holds[step]}
            onPress={() => navigate('ProfileStep', { step })}
          />
        );
      })}
    </RowGroup>
  );
}
