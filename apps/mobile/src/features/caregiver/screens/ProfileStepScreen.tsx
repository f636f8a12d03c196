import { PROFILE_STEPS, type ProfileStep } from '@tendnest/shared';
import type { ComponentType, ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { useMyProfile } from '@/services/api/endpoints/caregivers';
import { finishSetup } from '../finishSetup';
import { AboutStep } from '../steps/AboutStep';
import { AreaStep } from '../steps/AreaStep';
import { ClaimsStep } from '../steps/ClaimsStep';
import { OfferStep } from '../steps/OfferStep';
import { PhotosStep } from '../steps/PhotosStep';
import type { StepProps } from '../steps/StepFrame';
import { VideoStep } from '../steps/VideoStep';
import { stepWords } from '../stepWords';

const STEPS: Record<ProfileStep, ComponentType<StepProps>> = {
  about: AboutStep,
  offer: OfferStep,
  area: AreaStep,
  photos: PhotosStep,
  video: VideoStep,
  experience: ClaimsStep,
  certification: ClaimsStep,
};

export function ProfileStepScreen({ route, navigation }: PropsOf<'ProfileStep'>): ReactElement {
  const { step, inSetup = false } = route.params;
  const profile = useMyProfile();
  const Step = STEPS[step];

  async function moveOn(): Promise<void> {
    const next = PROFILE_STEPS[PROFILE_STEPS.indexOf(step) + 1];
    if (!inSetup) navigation.goBack();
    else if (next) navigation.push('ProfileStep', { step: next, inSetup });
    else await finishSetup('Availability');
  }

  return profile.data ? (
    <Step key={step} {...{ step, inSetup, moveOn }} profile={profile.data} />
  ) : (
    <Screen title={stepWords[step].title}>
      <NotLoaded query={profile} />
    </Screen>
  );
}
