import { calendarDayOf, instantOn, minuteOfDayOf } from '@tendnest/shared';
import { useEffect, useRef } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import type { SchemaForm } from '@/components';

/** Keeps a chosen 6 PM at 6 PM when the form's place then moves to another zone. */
export function useSameClockTimes<Values extends FieldValues>(
  form: SchemaForm<Values>,
  names: Path<Values>[],
  timeZone: string | undefined
): void {
  const lastZone = useRef(timeZone);
  useEffect(() => {
    const from = lastZone.current;
    if (!timeZone || timeZone === from) return;
    lastZone.current = timeZone;
    for (const name of names) {
      const chosen = form.getValues(name) as string | null;
      if (!from || !chosen) continue;
      const there = instantOn(calendarDayOf(chosen, from), minuteOfDayOf(chosen, from), timeZone);
      form.setValue(name, there.toISOString() as PathValue<Values, Path<Values>>);
    }
  });
}
