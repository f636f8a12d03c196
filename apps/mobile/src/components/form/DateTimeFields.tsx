import { calendarDayOf } from '@tendnest/shared';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type FieldOf } from './Field';
import { DateTimeInput, type DateTimeLimits } from './DateTimeInput';

interface Props<Values extends FieldValues> extends FieldOf<Values>, DateTimeLimits {
  /** Offers a button that sets the field to null. */
  nullable?: boolean;
  /** A quicker way to choose, shown above the picker. */
  shortcut?: (value: Date | undefined, onChange: (value: Date) => void) => ReactElement;
  /** Runs when one choice replaces another. */
  onMove?: (from: Date, to: Date) => void;
}

/** How each kind of field turns its wire value into the picker's date, and back. */
const CODECS = {
  date: {
    read: (day: string) => new Date(`${day}T12:00:00`),
    write: (date: Date) => calendarDayOf(date),
  },
  time: {
    read: (minutes: number) => new Date(2001, 0, 1, 0, minutes),
    write: (date: Date) => date.getHours() * 60 + date.getMinutes(),
  },
  datetime: {
    read: (instant: string) => new Date(instant),
    write: (date: Date) => `${date.toISOString().slice(0, 16)}:00.000Z`,
  },
};

function PickedTimeField<Values extends FieldValues>({
  form,
  name,
  hint,
  nullable,
  shortcut,
  onMove,
  ...picker
}: Props<Values> & { mode: keyof typeof CODECS; timeZone?: string }): ReactElement {
  const { read, write } = CODECS[picker.mode];
  return (
    <Field form={form} name={name} label={picker.label} hint={hint}>
      {({ value, onChange }, invalid) => {
        const moment = (value ?? '') === '' ? undefined : read(value);
        const choose = (date: Date): void => {
          if (moment) onMove?.(moment, date);
          onChange(write(date));
        };
        return (
          <>
            {shortcut?.(moment, choose)}
            <DateTimeInput
              {...picker}
              value={moment}
              onChange={choose}
              onClear={nullable ? () => onChange(null) : undefined}
              invalid={invalid}
            />
          </>
        );
      }}
    </Field>
  );
}

/** Holds a calendar day, as "2027-03-12". */
export function DateField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return <PickedTimeField {...props} mode="date" />;
}

/** Holds minutes after midnight. */
export function TimeField<Values extends FieldValues>(
  props: FieldOf<Values> & Pick<Props<Values>, 'onMove'>
): ReactElement {
  return <PickedTimeField {...props} mode="time" />;
}

/** Holds an ISO instant, picked on the clocks of `timeZone` or else the phone's. */
export function DateTimeField<Values extends FieldValues>(
  props: Props<Values> & { timeZone?: string }
): ReactElement {
  return <PickedTimeField {...props} mode="datetime" />;
}
