import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { Column, Row } from '../layout/Layout';
import { RevealContext } from '../layout/Scroller';
import { Text } from '../display/Text';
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
  ref?: Ref<View>;
  label?: string;
  hint?: string;
  error?: string;
  /** At the end of the label's line, such as a counter. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A control with its label above and its hint or error below. */
export function Labelled({
  ref,
  label,
  hint,
  error,
  aside,
  children,
}: LabelledProps): ReactElement {
  return (
    <Column ref={ref} gap={6}>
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
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  const [input, setInput] = useState<TextInput | null>(null);
  // A refused form focuses its first faulty field, which may be out of sight and take no typing.
  useImperativeHandle(field.ref, () => ({
    focus() {
      if (frame.current) reveal?.(frame.current);
      input?.focus();
    },
  }));
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return (
    <Labelled ref={frame} {...words} error={errorMessages(fieldState.error)[0]}>
      {children({ ...field, ref: setInput }, fieldState.invalid)}
    </Labelled>
  );
}
