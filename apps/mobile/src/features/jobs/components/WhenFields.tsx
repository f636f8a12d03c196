import { JOB_KINDS, jobKindNames, MONDAY_FIRST, weekdayText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  DateTimeField,
  Field,
  LengthField,
  Segments,
  StartField,
} from '@/components';
import type { DraftInZone } from '../hooks/useDraftQuote';

const START_OF_WORKING_DAY = 8 * 60;
const KINDS = JOB_KINDS.map((value) => ({ value, label: jobKindNames[value] }));
const KIND_HINTS = {
  one_off: 'A single session.',
  recurring: 'The same days each week, up to a last day.',
  long_term: 'The same days each week, for as long as you need.',
};
const LENGTH_WAYS = [
  { value: 'duration', label: 'Number of hours' },
  { value: 'end', label: 'End time' },
];

export function WhenFields({
  form,
  timeZone,
  startHint,
}: DraftInZone & { startHint?: string }): ReactElement {
  const [careType, kind, lengthBy, start] = useWatch({
    control: form.control,
    name: ['careType', 'kind', 'lengthBy', 'start'],
  });
  const repeats = kind !== 'one_off';
  const fromStart = start ? new Date(start) : new Date();
  return (
    <>
      <Field form={form} name="kind" hint={KIND_HINTS[kind]}>
        {({ value, onChange }) => (
          <Segments label="How often" options={KINDS} value={value} onChange={onChange} />
        )}
      </Field>

      <StartField
        form={form}
        name="start"
        label={repeats ? 'First session starts' : 'Starts'}
        timeZone={timeZone}
        hint={startHint}
        usualMinute={careType === 'nanny' ? START_OF_WORKING_DAY : undefined}
      />
      {repeats && (
        <ChoiceField
          form={form}
          name="recurrence.weekdays"
          label="Days"
          multiple
          options={MONDAY_FIRST.map((value) => ({ value, label: weekdayText(value) }))}
        />
      )}
      <ChoiceField form={form} name="lengthBy" label="How long?" options={LENGTH_WAYS} />
      {lengthBy === 'end' ? (
        <DateTimeField
          form={form}
          name="end"
          label={repeats ? 'First session ends' : 'Ends'}
          timeZone={timeZone}
          minimumDate={fromStart}
        />
      ) : (
        <LengthField form={form} name="durationMin" />
      )}
      {repeats && (
        <DateField
          form={form}
          name="recurrence.until"
          label={kind === 'long_term' ? 'Last day (optional)' : 'Last day'}
          nullable={kind === 'long_term'}
          minimumDate={fromStart}
        />
      )}
    </>
  );
}
