import {
  DEPENDANT_KINDS,
  DEPENDANT_NOTES_LENGTH,
  dependantInput,
  dependantKindNames,
  savedByEarlierTry,
  type DependantDetails,
  type DependantKind,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ChoiceField, Sheet, SubmitButton, TextField, useSchemaForm } from '@/components';
import {
  useAddDependant,
  useEditDependant,
  useRemoveDependant,
} from '@/services/api/endpoints/family';
import { AgeField } from './AgeField';
import { CareDetailFields, NO_CARE_DETAILS } from './CareDetailFields';
import { RemoveButton } from './RemoveButton';

const KINDS = DEPENDANT_KINDS.map((value) => ({ value, label: dependantKindNames[value] }));

const inOneUnit = (dependant: DependantDetails): DependantDetails =>
  typeof dependant.ageMonths === 'number' ? { ...dependant, ageYears: null } : dependant;

interface Props {
  /** The one to edit. Without it, the sheet adds someone of `kind`. */
  dependant?: DependantDetails;
  kind?: DependantKind;
  onSaved?: (dependant: DependantDetails) => void;
  onClose: () => void;
}

export function DependantSheet({
  dependant,
  kind = 'child',
  onSaved,
  onClose,
}: Props): ReactElement {
  const add = useAddDependant();
  const edit = useEditDependant();
  const removal = useRemoveDependant();
  const form = useSchemaForm(dependantInput, {
    defaultValues: dependant
      ? inOneUnit(dependant)
      : { name: '', kind, ageYears: null, ageMonths: null, notes: '', ...NO_CARE_DETAILS },
    askBeforeLeaving: false,
    onSubmit: async (body) => {
      const change = ({ id }: DependantDetails): Promise<DependantDetails> =>
        edit.mutateAsync({ params: { id }, body });
      const saved = await (dependant
        ? change(dependant)
        : add.mutateAsync({ body }).catch((error) => change(savedByEarlierTry(error))));
      onSaved?.(saved);
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={dependant?.name ?? 'Who needs care?'}
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label={dependant ? 'Save' : 'Add to my family'} />}
    >
      <ChoiceField form={form} name="kind" label="Who is this?" options={KINDS} />
      <TextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!dependant}
        autoCorrect={false}
      />
      <AgeField form={form} />
      <CareDetailFields form={form} />
      <TextField
        form={form}
        name="notes"
        label="Notes (optional)"
        placeholder="Routines, likes, what calms them"
        hint="Only a caregiver you have booked sees the name and these details."
        multiline
        limit={DEPENDANT_NOTES_LENGTH}
      />
      {dependant && (
        <RemoveButton
          label="Remove from my family"
          subject={dependant}
          consequence="Their details and notes are deleted."
          removal={removal}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
