import { languageNames, SPOKEN_LANGUAGES } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../controls/Button';
import { CareTypePicker } from '../controls/CareTypes';
import { Chips } from '../controls/Chip';
import type { Choice } from '../controls/choices';
import type { Glyph } from '../display/Icon';
import { Row } from '../layout/Layout';
import { SwitchRow } from '../layout/Rows';
import { Field, type FieldOf } from './Field';

const LANGUAGES_AT_FIRST = 6;

interface Props<Values extends FieldValues> extends FieldOf<Values> {
  /** The field holds an array. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  options,
  multiple,
  ...field
}: Props<Values> & { options: readonly Choice<unknown>[] }): ReactElement {
  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <Chips
          label={field.label}
          options={options}
          multiple={multiple}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}

export function CareTypeField<Values extends FieldValues>({
  multiple,
  ...field
}: Props<Values>): ReactElement {
  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <CareTypePicker multiple={multiple} value={value} onChange={onChange} />
      )}
    </Field>
  );
}

/** Holds a list of languages, or with `oneOrAny` a single language or null. */
export function LanguagesField<Values extends FieldValues>({
  oneOrAny,
  ...field
}: FieldOf<Values> & { oneOrAny?: boolean }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <>
          <Chips
            multiple={!oneOrAny}
            label={field.label}
            options={[
              ...(oneOrAny ? [{ value: null, label: 'Any' }] : []),
              ...SPOKEN_LANGUAGES.filter(
                (code, index) =>
                  showsAll ||
                  index < LANGUAGES_AT_FIRST ||
                  (oneOrAny ? value === code : value?.includes(code))
              ).map((code) => ({ value: code, label: languageNames[code] })),
            ]}
            value={value}
            onChange={onChange}
          />
          <Row>
            <Button
              variant="quiet"
              compact
              icon={showsAll ? 'chevron-up' : 'chevron-down'}
              label={showsAll ? 'Fewer languages' : 'More languages'}
              onPress={() => setShowsAll(!showsAll)}
            />
          </Row>
        </>
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  icon,
}: FieldOf<Values> & { icon?: Glyph }): ReactElement {
  return (
    <Field form={form} name={name}>
      {({ value, onChange }) => (
        <SwitchRow
          title={label}
          subtitle={hint}
          icon={icon}
          value={Boolean(value)}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
