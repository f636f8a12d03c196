import { durationText, SESSION_MINUTES } from '@tendnest/shared';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Stepper } from '../controls/Stepper';
import { Field, type FieldOf } from './Field';

/** Holds a session's length in minutes. */
export function LengthField<Values extends FieldValues>(
  field: Omit<FieldOf<Values>, 'label'> & { label?: string }
): ReactElement {
  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <Stepper
          label="Length"
          {...SESSION_MINUTES}
          step={30}
          describe={durationText}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
