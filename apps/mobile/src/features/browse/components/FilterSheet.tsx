import {
  durationText,
  languageNames,
  numberText,
  searchFiltersSchema,
  SESSION_MINUTES,
  SPOKEN_LANGUAGES,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  careTypeChoices,
  ChoiceField,
  Column,
  DateTimeField,
  Field,
  MoneyField,
  Row,
  Segments,
  Sheet,
  Stepper,
  SubmitButton,
  SwitchField,
  FormProblem,
  useSchemaForm,
  type SchemaForm,
} from '@/components';
import { filterQuery, NO_FILTERS, type FilterChoices } from '../filters';
import { changeFilters, useSearchChoices } from '../store';

const choicesSchema = z.preprocess(filterQuery, searchFiltersSchema);

const ANY = { value: null, label: 'Any' };
const DISTANCES = [2, 5, 10, 25].map((value) => ({ value, label: `${value} km` }));
const RATINGS = [4, 4.5, 4.8].map((value) => ({
  value,
  label: `${numberText(value, 1)}+`,
  icon: 'star' as const,
}));
const LANGUAGES_AT_FIRST = 4;

function LanguageChoice({ form }: { form: SchemaForm<FilterChoices> }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const chosen = useWatch({ control: form.control, name: 'language' });
  const shown = SPOKEN_LANGUAGES.filter(
    (code, index) => showsAll || index < LANGUAGES_AT_FIRST || code === chosen
  );
  return (
    <Column gap={0}>
      <ChoiceField
        form={form}
        name="language"
        label="Speaks"
        options={[ANY, ...shown.map((value) => ({ value, label: languageNames[value] }))]}
      />
      {!showsAll && (
        <Row>
          <Button
            variant="quiet"
            compact
            icon="chevron-down"
            label="More languages"
            onPress={() => setShowsAll(true)}
          />
        </Row>
      )}
    </Column>
  );
}

interface Props {
  timeZone: string | undefined;
  onClose: () => void;
}

export function FilterSheet({ timeZone, onClose }: Props): ReactElement {
  const [openedAt] = useState(() => new Date());
  const form = useSchemaForm(choicesSchema, {
    defaultValues: useSearchChoices(({ filters }) => filters),
    askBeforeLeaving: false,
    onSubmit: (choices) => {
      changeFilters(choices);
      onClose();
    },
  });
  const start = useWatch({ control: form.control, name: 'start' });
  return (
    <Sheet
      visible
      title="Filters"
      form={form}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Row gap={16} wrap>
            <Button
              variant="quiet"
              label="Reset"
              onPress={() => form.reset(NO_FILTERS, { keepDefaultValues: true })}
            />
            <SubmitButton form={form} label="Show caregivers" alone grow />
          </Row>
        </>
      }
    >
      <SwitchField
        form={form}
        name="verifiedOnly"
        icon="shield-checkmark-outline"
        label="Verified only"
        hint="Experience checked by us, with nothing pending. Not a criminal-record check."
      />
      <ChoiceField
        form={form}
        name="careType"
        label="Type of care"
        options={[ANY, ...careTypeChoices]}
      />
      <DateTimeField
        form={form}
        name="start"
        label="When"
        hint="Shows only caregivers who are free for the whole time."
        minimumDate={openedAt}
        timeZone={timeZone}
        nullable
      />
      {start ? (
        <Field form={form} name="durationMin" label="For how long">
          {({ value, onChange }) => (
            <Stepper
              label="Length"
              value={value ?? SESSION_MINUTES.min}
              onChange={onChange}
              {...SESSION_MINUTES}
              step={30}
              describe={durationText}
            />
          )}
        </Field>
      ) : null}
      <Field form={form} name="maxKm" label="Lives within">
        {({ value, onChange }) => (
          <Segments
            label="Lives within"
            options={[ANY, ...DISTANCES]}
            value={value}
            onChange={onChange}
          />
        )}
      </Field>
      <Row gap={12} align="flex-start">
        <Column grow>
          <MoneyField form={form} name="minRate" label="Lowest rate" placeholder="Any" nullable />
        </Column>
        <Column grow>
          <MoneyField form={form} name="maxRate" label="Highest rate" placeholder="Any" nullable />
        </Column>
      </Row>
      <ChoiceField form={form} name="minRating" label="Rating" options={[ANY, ...RATINGS]} />
      <LanguageChoice form={form} />
      <Column gap={0}>
        <SwitchField form={form} name="nonSmoker" icon="leaf-outline" label="Non-smoker" />
        <SwitchField form={form} name="hasCar" icon="car-outline" label="Has a car" />
        <SwitchField form={form} name="hasVideo" icon="videocam-outline" label="Has a video" />
      </Column>
    </Sheet>
  );
}
