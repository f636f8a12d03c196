import {
  calendarDayAfter,
  calendarDayOf,
  firstNameOf,
  minuteOfDayOf,
  minuteOfDayText,
  SESSION_MINUTES,
  type Regular,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  DayStrip,
  Field,
  Notice,
  SwitchRow,
  weekdayChoices,
  type SchemaForm,
} from '@/components';
import { useNow } from '@/services';
import { useFreeDays } from '@/services/api/endpoints/bookingRequests';
import { clockMinutesOf, type RequestDraft } from '../requestDraft';

type RequestForm = SchemaForm<RequestDraft>;

const MARKS = { free: undefined, busy: 'Busy then', outside_week: 'Off then' };

/** Weekly care falls on the chosen day's weekday, until the family picks several. */
function followDay(form: RequestForm): void {
  const { day, recurrence } = form.getValues();
  if (!day || recurrence.weekdays.length > 1) return;
  form.setValue('recurrence.weekdays', [new Date(day).getUTCDay()]);
}

interface Props {
  form: RequestForm;
  draft: RequestDraft;
  caregiver: Regular;
  timeZone: string | undefined;
}

/** The next two weeks, with the days marked on which the caregiver is not free at the time. */
export function DayField({ form, draft, caregiver, timeZone }: Props): ReactElement {
  const now = useNow();
  const { day, startMin, repeats } = draft;
  const durationMin = clockMinutesOf(draft);
  const { data } = useFreeDays(
    { params: { id: caregiver.id }, query: { startMin, durationMin } },
    { enabled: durationMin >= SESSION_MINUTES.min }
  );
  const fitOn = (wanted: string): keyof typeof MARKS =>
    data?.days.find((each) => each.day === wanted)?.fit ?? 'free';
  const isTooLateToday = startMin <= minuteOfDayOf(now, timeZone);
  const name = firstNameOf(caregiver);
  const hours = `${minuteOfDayText(startMin)} – ${minuteOfDayText(startMin + durationMin)}`;
  const hint = data?.days.some(({ fit }) => fit !== 'free')
    ? `The marks are for ${hours}. ${name} may be free at other times.`
    : undefined;
  return (
    <>
      <Field form={form} name="day" hint={hint}>
        {({ value, onChange }) => (
          <DayStrip
            firstDay={calendarDayAfter(calendarDayOf(now, timeZone), Number(isTooLateToday))}
            markOf={(each) => MARKS[fitOn(each)]}
            value={value}
            onChange={(chosen) => {
              onChange(chosen);
              followDay(form);
            }}
          />
        )}
      </Field>
      {fitOn(day) === 'busy' && !repeats && (
        <Notice tone="warning">{`${name} isn't free then. Choose another day or time.`}</Notice>
      )}
      {fitOn(day) === 'outside_week' && (
        <Notice>{`That is outside ${name}'s usual hours. You can still ask.`}</Notice>
      )}
    </>
  );
}

export function RepeatFields({ form }: { form: RequestForm }): ReactElement {
  const now = useNow();
  const repeats = useWatch({ control: form.control, name: 'repeats' });
  return (
    <>
      <SwitchRow
        icon="repeat"
        title="Repeat weekly"
        value={repeats}
        onChange={(value) => {
          followDay(form);
          form.setValue('repeats', value, { shouldDirty: true });
        }}
      />
      {repeats && (
        <>
          <ChoiceField
            form={form}
            name="recurrence.weekdays"
            label="Days"
            multiple
            options={weekdayChoices()}
          />
          <DateField
            form={form}
            name="recurrence.until"
            label="Last day (optional)"
            nullable
            minimumDate={now}
          />
        </>
      )}
    </>
  );
}
