import { dailyHoursSchema, weekdayField, type WeeklySlot } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  ChoiceField,
  Sheet,
  SubmitButton,
  TimeField,
  useSchemaForm,
  weekdayChoices,
} from '@/components';

const hoursOnDays = dailyHoursSchema.safeExtend({
  weekdays: z.array(weekdayField).min(1, 'Choose at least one day'),
});

interface Props {
  onAdd: (slots: WeeklySlot[]) => void;
  onClose: () => void;
}

export function ExactHoursSheet({ onAdd, onClose }: Props): ReactElement {
  const form = useSchemaForm(hoursOnDays, {
    defaultValues: { weekdays: [], startMin: 9 * 60, endMin: 17 * 60 },
    onSubmit: ({ weekdays, ...hours }) => {
      onAdd(weekdays.map((weekday) => ({ weekday, ...hours })));
      onClose();
    },
  });
  const [startMin, endMin] = useWatch({ control: form.control, name: ['startMin', 'endMin'] });
  return (
    <Sheet
      visible
      title="Exact hours"
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Add to my week" />}
    >
      <ChoiceField form={form} name="weekdays" label="Days" multiple options={weekdayChoices()} />
      <TimeField form={form} name="startMin" label="From" />
      <TimeField
        form={form}
        name="endMin"
        label="Until"
        hint={
          endMin < startMin
            ? 'Overnight: this ends the next day.'
            : 'For an overnight slot, choose a time earlier than the start.'
        }
      />
    </Sheet>
  );
}
