import { numberText, radiusText, radiusToKm, searchFiltersSchema } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  careTypeChoices,
  ChoiceField,
  Column,
  Field,
  FormProblem,
  LanguagesField,
  LengthField,
  MoneyField,
  Row,
  Segments,
  Sheet,
  StartField,
  SubmitButton,
  SwitchField,
  useSchemaForm,
  weekdayChoices,
} from '@/components';
import { AddressField, useSameClockTimes, useTimeZoneAt } from '@/features/places';
import { useDistanceUnit } from '@/services';
import { filterQuery, NO_FILTERS } from '../filters';
import { changeFilters, useSearchChoices } from '../store';
import { ProofChips } from './ProofChips';

const choicesSchema = z.preprocess(filterQuery, searchFiltersSchema);

const ANY = { value: null, label: 'Any' };
const DISTANCES = { km: [2, 5, 10, 25], mi: [2, 5, 10, 15] };
const RATINGS = [4, 4.5, 4.8].map((value) => ({
  value,
  label: `${numberText(value, 1)}+`,
  icon: 'star' as const,
}));

interface Props {
  homeZone: string | undefined;
  onClose: () => void;
}

export function FilterSheet({ homeZone, onClose }: Props): ReactElement {
  const unit = useDistanceUnit();
  const chosen = useSearchChoices(({ filters }) => filters);
  const offered = DISTANCES[unit].map((radius) => radiusToKm(radius, unit));
  // One that was chosen in the other unit stays on offer.
  const distances = [...new Set(offered.concat(chosen.maxKm ?? []))]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: radiusText(value, unit) }));
  const form = useSchemaForm(choicesSchema, {
    defaultValues: { ...NO_FILTERS, ...chosen },
    askBeforeLeaving: false,
    onSubmit: (choices) => {
      changeFilters(choices);
      onClose();
    },
  });
  const [start, careType, near] = useWatch({
    control: form.control,
    name: ['start', 'careType', 'near'],
  });
  const zoneElsewhere = useTimeZoneAt(near ?? undefined);
  const timeZone = near ? zoneElsewhere : homeZone;
  useSameClockTimes(form, ['start'], timeZone);
  return (
    <Sheet
      visible
      title="Filters"
      form={form}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Row gap={16}>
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
        hint="Experience in this care checked by us, with nothing pending. Not a criminal-record check."
      />
      <ChoiceField
        form={form}
        name="careType"
        label="Type of care"
        options={[ANY, ...careTypeChoices]}
      />
      <StartField
        form={form}
        name="start"
        label="When"
        hint="Shows only caregivers who are free for the whole time."
        timeZone={timeZone ?? homeZone}
        nullable
      />
      {start ? (
        <>
          <LengthField form={form} name="durationMin" label="How long?" />
          <ChoiceField
            form={form}
            name="weekdays"
            label="Every week? Choose the days"
            hint="Shows those who are free on each of them in the first week."
            multiple
            options={weekdayChoices()}
          />
        </>
      ) : null}
      <Column gap={0}>
        <AddressField
          form={form}
          name="near"
          label="Near another place"
          hint="For someone who doesn't live with you."
          areaOnly
        />
        {near && (
          <Row>
            <Button
              variant="quiet"
              compact
              icon="home-outline"
              label="Search near my home"
              onPress={() => form.setValue('near', null, { shouldDirty: true })}
            />
          </Row>
        )}
      </Column>
      <Field form={form} name="maxKm" label="Lives within">
        {({ value, onChange }) => (
          <Segments
            label="Lives within"
            options={[ANY, ...distances]}
            value={value}
            onChange={onChange}
          />
        )}
      </Field>
      <Field form={form} name="proven">
        {({ value, onChange }) => (
          <ProofChips careType={careType} value={value ?? []} onChange={onChange} />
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
      <LanguagesField form={form} name="language" label="Speaks" oneOrAny />
      <Column gap={0}>
        <SwitchField form={form} name="nonSmoker" icon="leaf-outline" label="Non-smoker" />
        <SwitchField form={form} name="hasCar" icon="car-outline" label="Has a car" />
        <SwitchField form={form} name="hasVideo" icon="videocam-outline" label="Has a video" />
      </Column>
    </Sheet>
  );
}
