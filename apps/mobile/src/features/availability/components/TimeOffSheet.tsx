import { countText, DAY_MS, newTimeOffSchema, shifted } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField, Sheet, SubmitButton, TextField, toast, useSchemaForm } from '@/components';
import { useAddTimeOff } from '@/services/api/endpoints/availability';
import { coveredBy } from '../coveredSessions';

interface Props {
  timeZone: string;
  onClose: () => void;
}

export function TimeOffSheet({ timeZone, onClose }: Props): ReactElement {
  const add = useAddTimeOff();
  const form = useSchemaForm(newTimeOffSchema, {
    defaultValues: { start: '', end: '', reason: '' },
    onSubmit: async (body) => {
      const { count } = coveredBy(await add.mutateAsync({ body }));
      onClose();
      if (count === 0) toast.success('Your time off is saved.');
      else toast.info(`Saved, but it covers ${countText(count, 'booked session')}.`);
    },
  });
  const start = useWatch({ control: form.control, name: 'start' });
  return (
    <Sheet
      visible
      title="New time off"
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save time off" />}
    >
      <DateTimeField form={form} name="start" label="Start" timeZone={timeZone} />
      <DateTimeField
        form={form}
        name="end"
        label="End"
        timeZone={timeZone}
        opensAt={start ? shifted(new Date(start), DAY_MS) : undefined}
      />
      <TextField form={form} name="reason" label="Reason" hint="Optional. Only you see it." />
    </Sheet>
  );
}
