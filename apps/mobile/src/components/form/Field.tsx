import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { errorMessages } from './errorMessages';
import type { SchemaForm } from './useSchemaForm';

export interface FieldOf<
  Values extends FieldValues,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  form: SchemaForm<Values>;
  name: Name;
  label: string;
  hint?: string;
}

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  /** At the end of the label's line, such as a counter. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A control with its label above and its hint or error below. */
export function Labelled({ label, hint, error, aside, children }: LabelledProps): ReactElement {
  return (
    <Column gap={6}>
      {label ? (
        <Row>
          <Text variant="label" grow>
            {label}
          </Text>
          {aside}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text variant="small" colour="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

interface Props<Values extends FieldValues, Name extends FieldPath<Values>>
  extends Omit<FieldOf<Values, Name>, 'label'>, Pick<LabelledProps, 'label' | 'aside'> {
  children: (field: ControllerRenderProps<Values, Name>, invalid: boolean) => ReactNode;
}

/** Binds any control to a form. Typing re-renders this field alone. */
export function Field<Values extends FieldValues, Name extends FieldPath<Values>>({
  form: { control, shownFields },
  name,
  children,
  ...words
}: Props<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return (
    <Labelled {...words} error={errorMessages(fieldState.error)[0]}>
      {children(field, fieldState.invalid)}
    </Labelled>
  );
}
