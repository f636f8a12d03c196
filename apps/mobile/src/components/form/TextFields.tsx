import { countCharacters, numberText, plainCharacters } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useMoney } from '@/services';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Field, type FieldOf } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props<Values extends FieldValues> extends FieldOf<Values>, TextBoxProps {
  /** An empty box stands for null. */
  nullable?: boolean;
  /** Shows a counter. Longer text is kept and refused, never cut off. */
  limit?: number;
}

function Counter<Values extends FieldValues>({
  form,
  name,
  limit,
}: Pick<FieldOf<Values>, 'form' | 'name'> & { limit: number }): ReactElement {
  const text: string = useWatch({ control: form.control, name }) ?? '';
  const count = countCharacters(text.trim());
  return (
    <Text variant="caption" colour={count > limit ? 'error' : 'caption'}>
      {numberText(count)} / {numberText(limit)}
    </Text>
  );
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  nullable,
  limit,
  ...box
}: Props<Values>): ReactElement {
  const counter = limit ? <Counter form={form} name={name} limit={limit} /> : null;
  return (
    <Field form={form} name={name} label={box.label} hint={hint} aside={counter}>
      {({ ref, value, onChange, onBlur }, invalid) => (
        <TextBox
          ref={ref}
          value={value ?? ''}
          onChangeText={(text) => onChange(nullable && text === '' ? null : text)}
          onBlur={onBlur}
          invalid={invalid}
          {...box}
        />
      )}
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: Props<Values> & { isNew?: boolean }): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide what you typed' : 'Show what you typed'}
          colour="caption"
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}

/** Holds the amount as typed ("20,50"); the shared schema reads it. */
export function MoneyField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  return <TextField inputMode="decimal" prefix={useMoney().symbol} {...field} />;
}

/** Text that is no number is passed on as it is, for the schema to refuse in its own words. */
function readNumber(typed: string): number | string | null {
  const text = plainCharacters(typed);
  if (text.trim() === '') return null;
  return /^\s*\d+([.,]\d{0,2})?\s*$/.test(text) ? Number(text.replace(',', '.')) : text;
}

/** For a number that is typed in another unit than the form holds. */
interface Scale {
  shown: (held: number) => number;
  held: (shown: number) => number;
}

function scaled<Other>(value: number | Other, convert?: (value: number) => number): number | Other {
  return convert && typeof value === 'number' ? convert(value) : value;
}

/** Holds a number, or null while empty. */
export function NumberField<Values extends FieldValues>({
  form,
  name,
  hint,
  scale,
  ...box
}: FieldOf<Values> & TextBoxProps & { scale?: Scale }): ReactElement {
  const [typed, setTyped] = useState('');
  const read = (text: string): number | string | null => scaled(readNumber(text), scale?.held);
  return (
    <Field form={form} name={name} label={box.label} hint={hint}>
      {({ ref, value, onChange, onBlur }, invalid) => (
        <TextBox
          ref={ref}
          inputMode="numeric"
          value={read(typed) === value ? typed : String(scaled(value, scale?.shown) ?? '')}
          onChangeText={(text) => {
            setTyped(text);
            onChange(read(text));
          }}
          onBlur={onBlur}
          invalid={invalid}
          {...box}
        />
      )}
    </Field>
  );
}
