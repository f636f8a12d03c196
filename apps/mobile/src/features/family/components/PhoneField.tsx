import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Notice, TextField, useSettled, type FieldOf } from '@/components';
import { useLacksCountryCode } from '../useLacksCountryCode';

const ABROAD = "If it is outside your caregiver's country, start with + and its country code.";

/** A number that a caregiver will call. It only warns, since a local number may be shorter. */
export function PhoneField<Values extends FieldValues>({
  hint,
  ...field
}: FieldOf<Values>): ReactElement {
  const typed = useWatch({ control: field.form.control, name: field.name }) as string | undefined;
  const lacksCountryCode = useLacksCountryCode();
  // Every number looks wrong while it is half typed.
  const isDoubtful = lacksCountryCode(useSettled(typed ?? ''));
  return (
    <>
      <TextField
        {...field}
        hint={isDoubtful ? hint : [hint, ABROAD].filter(Boolean).join(' ')}
        inputMode="tel"
      />
      {isDoubtful && (
        <Notice tone="warning" title="Your caregiver may not get through">
          {ABROAD}
        </Notice>
      )}
    </>
  );
}
