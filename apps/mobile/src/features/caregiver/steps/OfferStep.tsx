import { caregiverOfferSchema, SPOKEN_LANGUAGES, type SpokenLanguage } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { CareTypeField, LanguagesField, NumberField, RowGroup, SwitchField } from '@/components';
import { RateFields } from '../components/RateFields';
import { FormStep, type StepProps } from './StepFrame';
import { useStepForm } from './useStepForm';

function phoneLanguages(): SpokenLanguage[] {
  const [spoken] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return SPOKEN_LANGUAGES.filter((code) => code === spoken);
}

export function OfferStep(step: StepProps): ReactElement {
  const { careTypes, yearsExperience, hourlyRate, rates, languages, nonSmoker, hasCar } =
    step.profile;
  const isNew = step.profile.missingSteps.includes('offer');
  const form = useStepForm(step, caregiverOfferSchema, {
    careTypes,
    hourlyRate: isNew ? '' : hourlyRate,
    rates: { nanny: null, babysitter: null, pet: null, elder: null, ...rates },
    yearsExperience: isNew ? undefined : yearsExperience,
    languages: isNew ? phoneLanguages() : languages,
    nonSmoker,
    hasCar,
  });
  return (
    <FormStep {...step} form={form}>
      <CareTypeField form={form} name="careTypes" label="Care you offer" multiple />
      <RateFields form={form} />
      <NumberField form={form} name="yearsExperience" label="Years of experience" />
      <LanguagesField form={form} name="languages" label="Languages you speak" />
      <RowGroup>
        <SwitchField form={form} name="nonSmoker" icon="leaf-outline" label="I don't smoke" />
        <SwitchField form={form} name="hasCar" icon="car-outline" label="I have a car" />
      </RowGroup>
    </FormStep>
  );
}
