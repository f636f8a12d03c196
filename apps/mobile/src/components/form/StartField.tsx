import { calendarDayOf, DAY_MS, instantOn, minuteOfDayOf, shifted } from '@tendnest/shared';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useNow } from '@/services';
import { DayStrip } from '../controls/DayStrip';
import { DateTimeField } from './DateTimeFields';
import { nextWholeHour } from './DateTimeInput';

const EARLY_EVENING = 18 * 60;
const OFFERED_BEFORE_MS = 6 * DAY_MS;

type Props<Values extends FieldValues> = ComponentProps<typeof DateTimeField<Values>> & {
  /** The time of day that comes with a tapped day, until another has been picked. */
  usualMinute?: number;
  /** Offers the two weeks around this time, in place of the next two. */
  around?: Date;
};

/** When care starts: one tap for a day in the next two weeks, and the picker for any other time. */
export function StartField<Values extends FieldValues>({
  usualMinute = EARLY_EVENING,
  around,
  ...field
}: Props<Values>): ReactElement {
  const { timeZone } = field;
  const now = useNow();
  const earlier = around && shifted(around, -OFFERED_BEFORE_MS);
  return (
    <DateTimeField
      {...field}
      minimumDate={now}
      shortcut={(start, onChange) => (
        <DayStrip
          firstDay={calendarDayOf(earlier && earlier > now ? earlier : nextWholeHour(), timeZone)}
          value={start && calendarDayOf(start, timeZone)}
          onChange={(day) => {
            const wanted = instantOn(
              day,
              start ? minuteOfDayOf(start, timeZone) : usualMinute,
              timeZone
            );
            onChange(wanted > new Date() ? wanted : nextWholeHour());
          }}
        />
      )}
    />
  );
}
