import type { dependantInput } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Column, NumberField, Segments, type SchemaForm } from '@/components';

const UNITS = [
  { value: 'ageYears', label: 'In years' },
  { value: 'ageMonths', label: 'In months' },
] as const;
type Unit = (typeof UNITS)[number]['value'];

interface Props {
  form: SchemaForm<z.input<typeof dependantInput>>;
}

export function AgeField({ form }: Props): ReactElement {
  const [unit, setUnit] = useState<Unit>(() =>
    typeof form.getValues('ageMonths') === 'number' ? 'ageMonths' : 'ageYears'
  );
  const kind = useWatch({ control: form.control, name: 'kind' });

  function switchTo(next: Unit): void {
    const typed = form.getValues(unit) ?? null;
    form.setValue(unit, null, { shouldDirty: true });
    form.setValue(next, typed, { shouldDirty: true });
    form.clearErrors(unit);
    setUnit(next);
  }

  return (
    <Column gap={8}>
      <NumberField
        key={unit}
        form={form}
        name={unit}
        label="Age (optional)"
        suffix={unit === 'ageYears' ? 'years' : 'months'}
        hint="Give it once. We keep it up to date."
      />
      {(kind !== 'elder' || unit === 'ageMonths') && (
        <Segments label="Unit of age" options={UNITS} value={unit} onChange={switchTo} />
      )}
    </Column>
  );
}
