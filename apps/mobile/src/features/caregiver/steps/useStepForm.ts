import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { toast, useSchemaForm, type SchemaForm } from '@/components';
import { withSetupDraft } from '@/services';
import { saveMyProfile, type ProfileChange } from '@/services/api/endpoints/caregivers';
import type { StepProps } from './StepFrame';

export function useStepForm<Values extends ProfileChange>(
  { step, profile, inSetup, moveOn }: StepProps,
  schema: z.ZodType<unknown, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>
): SchemaForm<Values> {
  return useSchemaForm(schema, {
    ...(profile.missingSteps.includes(step)
      ? withSetupDraft(step, defaultValues)
      : { defaultValues }),
    onSubmit: async (values) => {
      await saveMyProfile(values);
      if (!inSetup) toast.success('Your profile is saved.');
      await moveOn();
    },
  });
}
