import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { errorMessages } from './errorMessages';
import type { SchemaForm } from './useSchemaForm';

interface Of<Values extends FieldValues> {
  form: SchemaForm<Values>;
}

/** Why the form was not saved, where no field on screen says so itself. */
export function FormProblem<Values extends FieldValues>({ form }: Of<Values>): ReactElement | null {
  const { errors } = useFormState({ control: form.control });
  const [first] = errorMessages(errors);
  const [unshown] = errorMessages(errors, form.shownFields);
  useEffect(() => {
    if (first) AccessibilityInfo.announceForAccessibility(first);
  }, [first]);
  return first ? <Notice tone="error">{unshown ?? 'Check the marked details.'}</Notice> : null;
}

interface Props<Values extends FieldValues>
  extends Of<Values>, Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> {
  /** Leaves out the problem above the button, for a row that has a `FormProblem` over it. */
  alone?: boolean;
}

export function SubmitButton<Values extends FieldValues>({
  form,
  alone,
  ...button
}: Props<Values>): ReactElement {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {!alone && <FormProblem form={form} />}
      <Button {...button} busy={isSubmitting} onPress={form.submit} />
    </>
  );
}
