import { CARE_DETAIL_LENGTH, type dependantInput } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { TextField, type SchemaForm } from '@/components';
import { PhoneField } from './PhoneField';

export const NO_CARE_DETAILS = {
  allergies: '',
  medicines: '',
  species: '',
  vetName: '',
  vetPhone: '',
};

export function CareDetailFields({
  form,
}: {
  form: SchemaForm<z.input<typeof dependantInput>>;
}): ReactElement {
  const isPet = useWatch({ control: form.control, name: 'kind' }) === 'pet';
  const longText = { form, multiline: true, limit: CARE_DETAIL_LENGTH };
  return (
    <>
      {isPet && (
        <TextField
          form={form}
          name="species"
          label="Species (optional)"
          placeholder="Dog, cat, rabbit"
        />
      )}
      <TextField
        {...longText}
        name="allergies"
        label="Allergies (optional)"
        placeholder="To what, how severe, and what to do"
      />
      <TextField
        {...longText}
        name="medicines"
        label="Medicines (optional)"
        placeholder="What, how much, when, and where it is kept"
      />
      {isPet && (
        <>
          <TextField form={form} name="vetName" label="Vet (optional)" autoCapitalize="words" />
          <PhoneField form={form} name="vetPhone" label="Vet's phone (optional)" />
        </>
      )}
    </>
  );
}
