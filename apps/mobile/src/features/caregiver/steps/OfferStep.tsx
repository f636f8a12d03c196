import {
  caregiverOfferSchema,
  centsToDecimal,
  hourlyRateField,
  PLATFORM_FEE_PERCENT,
  splitFee,
  SPOKEN_LANGUAGES,
  type SpokenLanguage,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  CareTypeField,
  LanguagesField,
  MoneyField,
  NumberField,
  RowGroup,
  SwitchField,
  type SchemaForm,
} from '@/components';
import { useMoney } from '@/services';
import { FormStep, type StepProps } from './StepFrame';
import { useStepForm } from './useStepForm';

function phoneLanguages(): SpokenLanguage[] {
  const [spoken] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return SPOKEN_LANGUAGES.filter((code) => code === spoken);
}

function RateField({
  form,
}: {
  form: SchemaForm<z.input<typeof caregiverOfferSchema>>;
}): ReactElement {
  const { money, minimumRate } = useMoney();
  const cents = hourlyRateField.safeParse(
    useWatch({ control: form.control, name: 'hourlyRate' })
  ).data;
  const hint = cents
    ? `You keep ${money(centsToDecimal(splitFee(cents).caregiverAmount))} an hour after the ${PLATFORM_FEE_PERCENT}% fee.`
    : `At least ${money(minimumRate)}. Tendnest's fee is ${PLATFORM_FEE_PERCENT}%.`;
  return (
    <MoneyField form={form} name="hourlyRate" label="Hourly rate" suffix="an hour" hint={hint} />
  );
}

export function OfferStep(step: StepProps): ReactElement {
  const { careTypes, yearsExperience, hourlyRate, languages, nonSmoker, hasCar } = step.profile;
  const isNew = step.profile.missingSteps.includes('offer');
  const form = useStepForm(step, caregiverOfferSchema, {
    careTypes,
    hourlyRate: isNew ? '' : hourlyRate,
    yearsExperience: isNew ? undefined : yearsExperience,
    languages: isNew ? phoneLanguages() : languages,
    nonSmoker,
    hasCar,
  });
  return (
    <FormStep {...step} form={form}>
      <CareTypeField form={form} name="careTypes" label="Care you offer" multiple />
      <RateField form={form} />
      <NumberField form={form} name="yearsExperience" label="Years of experience" />
      <LanguagesField form={form} name="languages" label="Languages you speak" />
      <RowGroup>
        <SwitchField form={form} name="nonSmoker" icon="leaf-outline" label="I don't smoke" />
        <SwitchField form={form} name="hasCar" icon="car-outline" label="I have a car" />
      </RowGroup>
    </FormStep>
  );
}
