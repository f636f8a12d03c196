import { SHORTEST_PASSWORD } from '@tendnest/shared';
import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { PasswordField, TextField, type FieldOf } from '@/components';

interface Props<Values extends FieldValues> extends FieldOf<Values> {
  autoFocus?: boolean;
  /** The field that the return key moves to. Without one, it submits. */
  next?: FieldPath<Values>;
}

function withReturnKey<Values extends FieldValues>({
  next,
  ...field
}: Props<Values>): FieldOf<Values> & TextInputProps {
  const { setFocus, submit } = field.form;
  return next
    ? {
        ...field,
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(next),
      }
    : { ...field, enterKeyHint: 'done', onSubmitEditing: submit };
}

export function NameField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  return (
    <TextField
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...withReturnKey(field)}
    />
  );
}

export function EmailField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...withReturnKey(field)}
    />
  );
}

export function PhoneField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  return (
    <TextField
      icon="call-outline"
      inputMode="tel"
      autoComplete="tel"
      hint="For a number from abroad, start with + and the country code."
      {...withReturnKey(field)}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  return (
    <PasswordField
      isNew
      hint={`At least ${SHORTEST_PASSWORD} characters.`}
      {...withReturnKey(field)}
    />
  );
}
