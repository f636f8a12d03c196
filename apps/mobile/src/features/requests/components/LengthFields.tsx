import { DAY_MINUTES, durationText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Chips, Field, LengthField, TimeField, type SchemaForm } from '@/components';
import { SESSION_LENGTH_WAYS } from '@/features/jobs';
import { clockMinutesOf, type RequestDraft } from '../requestDraft';

interface Props {
  form: SchemaForm<RequestDraft>;
  draft: RequestDraft;
}

/** A number of hours or an end time, as in a job. Each starts from what the other said. */
export function LengthFields({ form, draft }: Props): ReactElement {
  const minutes = clockMinutesOf(draft);
  const end = draft.startMin + minutes;
  return (
    <>
      <Field form={form} name="lengthBy" label="How long?">
        {({ value, onChange }) => (
          <Chips
            label="How long?"
            options={SESSION_LENGTH_WAYS}
            value={value}
            onChange={(way) => {
              form.setValue('durationMin', minutes);
              form.setValue('endMin', end % DAY_MINUTES);
              onChange(way);
            }}
          />
        )}
      </Field>
      {draft.lengthBy === 'duration' ? (
        <LengthField form={form} name="durationMin" />
      ) : (
        <TimeField
          form={form}
          name="endMin"
          label="Ends at"
          hint={`${end < DAY_MINUTES ? 'The same' : 'The next'} day, after ${durationText(minutes)}.`}
        />
      )}
    </>
  );
}
