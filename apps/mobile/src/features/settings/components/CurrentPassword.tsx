import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PasswordField, type FieldOf } from '@/components';
import { useMe } from '@/services';

/** Left out for someone who signs in by phone alone. */
export function CurrentPassword<Values extends FieldValues>(
  field: Omit<FieldOf<Values>, 'label'>
): ReactElement | null {
  return useMe().hasPassword ? (
    <PasswordField {...field} label="Your password" hint="To check that it's you." />
  ) : null;
}
