import { CODE_DIGITS } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Field } from '@/kit';

export function CodeField({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  return (
    <Field
      name="code"
      label={`${CODE_DIGITS}-digit code`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus={autoFocus}
    />
  );
}
