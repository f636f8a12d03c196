import { dependantKindForCare, type CareType, type DependantDetails } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  careTypeChoices,
  CareTypePicker,
  checkable,
  Chip,
  Chips,
  Field,
  Row,
  type SchemaForm,
} from '@/components';
import { DependantSheet } from './DependantSheet';

interface Need {
  careType: CareType;
  dependantIds: string[];
}

/** Everyone in the family whom this type of care is meant for. */
export function usualDependantIds(dependants: DependantDetails[], careType: CareType): string[] {
  return dependants
    .filter(({ kind }) => kind === dependantKindForCare[careType])
    .map(({ id }) => id);
}

/** The type of care and who needs it. Turning from children to pets, say, ticks the pets. */
export function NeedFields<Values extends Need>(props: {
  form: SchemaForm<Values>;
  dependants: DependantDetails[];
  /** The only types to choose from, where the caregiver is known. */
  offered?: CareType[];
  /** Runs just before the type of care changes. */
  onCareType?: (careType: CareType) => void;
}): ReactElement {
  // A form is invariant in its values, though only these two fields are touched here.
  const form = props.form as unknown as SchemaForm<Need>;
  const kind = dependantKindForCare[useWatch({ control: form.control, name: 'careType' })];
  const offered =
    props.offered && careTypeChoices.filter(({ value }) => props.offered?.includes(value));
  const [isAdding, setAdding] = useState(false);

  function choose(careType: CareType): void {
    props.onCareType?.(careType);
    form.setValue('careType', careType, { shouldDirty: true });
    if (dependantKindForCare[careType] === kind) return;
    form.setValue('dependantIds', usualDependantIds(props.dependants, careType));
  }

  return (
    <>
      <Field form={form} name="careType" label="Type of care">
        {({ value }) =>
          offered ? (
            <Chips label="Type of care" options={offered} value={value} onChange={choose} />
          ) : (
            <CareTypePicker value={value} onChange={choose} />
          )
        }
      </Field>
      <Field form={form} name="dependantIds" label="Who needs care?">
        {({ value, onChange }) => (
          <Row wrap role="group" aria-label="Who needs care?">
            {props.dependants.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                {...checkable<string>({ multiple: true, value, onChange }, id)}
              />
            ))}
            <Chip icon="add" label="Add someone" onPress={() => setAdding(true)} />
            {isAdding && (
              <DependantSheet
                kind={kind}
                onSaved={({ id }) => onChange([...value, id])}
                onClose={() => setAdding(false)}
              />
            )}
          </Row>
        )}
      </Field>
    </>
  );
}
