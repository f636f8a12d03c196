import {
  BIO_LIMIT,
  caregiverAboutSchema,
  HEADLINE_LIMIT,
  PERSONALITY_TRAITS,
  TRAIT_LIMIT,
  traitNames,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ChoiceField, TextField } from '@/components';
import { CONTROL_HEIGHT } from '@/theme';
import { FormStep, type StepProps } from './StepFrame';
import { useStepForm } from './useStepForm';

const TRAIT_CHOICES = PERSONALITY_TRAITS.map((value) => ({ value, label: traitNames[value] }));

export function AboutStep(step: StepProps): ReactElement {
  const { headline, bio, personality } = step.profile;
  const form = useStepForm(step, caregiverAboutSchema, { headline, bio, personality });
  return (
    <FormStep {...step} form={form}>
      <TextField
        form={form}
        name="headline"
        label="Headline"
        placeholder="Calm nanny who loves the outdoors"
        limit={HEADLINE_LIMIT}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={{ minHeight: CONTROL_HEIGHT }}
      />
      <TextField
        form={form}
        name="bio"
        label="Bio"
        hint="Who have you looked after, and what is a day with you like?"
        multiline
        limit={BIO_LIMIT}
      />
      <ChoiceField
        form={form}
        name="personality"
        label={`Personality (up to ${TRAIT_LIMIT})`}
        options={TRAIT_CHOICES}
        multiple
      />
    </FormStep>
  );
}
