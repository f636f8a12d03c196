import { countText, newTimeOffSchema } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { DateTimeField, Sheet, SubmitButton, TextField, toast, useSchemaForm } from '@/components';
import { useAddTimeOff } from '@/services/api/endpoints/availability';

interface Props {
  timeZone: string;
  onClose: () => void;
}

export function TimeOffSheet({ timeZone, onClose }: Props): ReactElement {
  const add = useAddTimeOff();
  const form = useSchemaForm(newTimeOffSchema, {
    defaultValues: { start: '', end: '', reason: '' },
    onSubmit: async (body) => {
      const { bookedSessions } = await add.mutateAsync({ body });
      onClose();
      if (bookedSessions.length === 0) toast.success('Time off saved');
      else toast.info(`Saved, but it covers ${countText(bookedSessions.length, 'booked session')}`);
    },
  });
  return (
    <Sheet
      visible
      title="New time off"
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save time off" />}
    >
      <DateTimeField form={form} name="start" label="Start" timeZone={timeZone} />
      <DateTimeField form={form} name="end" label="End" timeZone={timeZone} />
      <TextField form={form} name="reason" label="Reason" hint="Optional. Only you see it." />
    </Sheet>
  );
}
