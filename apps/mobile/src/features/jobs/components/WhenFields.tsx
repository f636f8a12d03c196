import { calendarDayOf, JOB_KINDS, jobKindNames, type JobKind } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Chips,
  DateField,
  DateTimeField,
  Field,
  LengthField,
  Segments,
  StartField,
  weekdayChoices,
} from '@/components';
import type { DraftInZone } from '../hooks/useDraftQuote';
import { movedEnd, usualStartMinute, visitsOf, type JobDraft } from '../jobDraft';
import { SESSION_LENGTH_WAYS } from '../jobWords';
import { VisitFields } from './VisitFields';

const KINDS = JOB_KINDS.map((value) => ({ value, label: jobKindNames[value] }));
const KIND_HINTS = {
  one_off: 'A single session.',
  recurring: 'The same days each week, up to a last day.',
  long_term: 'The same days each week, for as long as you need.',
};
const WEEKLY_LENGTH_WAYS = [
  ...SESSION_LENGTH_WAYS,
  { value: 'visits', label: 'Hours for each day' },
] as const;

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
  const fromStart = start && lengthBy !== 'visits' ? new Date(start) : new Date();

  function moveEnd(from: Date, to: Date): void {
    const end = form.getValues('end');
    if (end) form.setValue('end', movedEnd(end, from, to, timeZone));
  }

  /** Keeps the visits in step with the choices that they depend on. */
  const withVisits =
    <Value,>(onChange: (value: Value) => void) =>
    (value: Value): void => {
      onChange(value);
      const draft = form.getValues();
      if (draft.lengthBy !== 'visits') return;
      if (draft.kind === 'one_off') return form.setValue('lengthBy', 'duration');
      form.setValue('recurrence.visits', visitsOf(draft, timeZone));
      if (draft.start && !draft.firstDay) {
        form.setValue('firstDay', calendarDayOf(draft.start, timeZone));
      }
    };

  return (
    <>
      <Field form={form} name="kind" hint={KIND_HINTS[kind]}>
        {({ value, onChange }) => (
          <Segments
            label="How often"
            options={KINDS}
            value={value}
            onChange={withVisits<JobKind>(onChange)}
          />
        )}
      </Field>

      {lengthBy === 'visits' ? (
        <DateField
          form={form}
          name="firstDay"
          label="First day"
          hint={startHint}
          minimumDate={fromStart}
        />
      ) : (
        <StartField
          form={form}
          name="start"
          label={repeats ? 'First session starts' : 'Starts'}
          timeZone={timeZone}
          hint={startHint}
          usualMinute={usualStartMinute(careType)}
          onMove={moveEnd}
        />
      )}
      {repeats && (
        <Field form={form} name="recurrence.weekdays" label="Days">
          {({ value, onChange }) => (
            <Chips<number>
              label="Days"
              multiple
              options={weekdayChoices()}
              value={value}
              onChange={withVisits<number[]>(onChange)}
            />
          )}
        </Field>
      )}
      <Field form={form} name="lengthBy" label="How long?">
        {({ value, onChange }) => (
          <Chips
            label="How long?"
            options={repeats ? WEEKLY_LENGTH_WAYS : SESSION_LENGTH_WAYS}
            value={value}
            onChange={withVisits<JobDraft['lengthBy']>(onChange)}
          />
        )}
      </Field>
      {lengthBy === 'duration' && <LengthField form={form} name="durationMin" />}
      {lengthBy === 'end' && (
        <DateTimeField
          form={form}
          name="end"
          label={repeats ? 'First session ends' : 'Ends'}
          timeZone={timeZone}
          minimumDate={fromStart}
        />
      )}
      {lengthBy === 'visits' && <VisitFields form={form} timeZone={timeZone} />}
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
