import { availabilityRoutes, type RouteReply } from '@tendnest/shared';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Field, Notice, NotLoaded, Screen, SubmitButton, toast, useSchemaForm } from '@/components';
import { useStack } from '@/navigation';
import { useMyAvailability, useSetWeek } from '@/services/api/endpoints/availability';
import { TimeOffSection } from '../components/TimeOffSection';
import { WeekSection } from '../components/WeekSection';

function Editor({
  slots,
  timeOff,
  timeZone,
}: RouteReply<typeof availabilityRoutes.mine>): ReactElement {
  const { goBack } = useStack();
  const save = useSetWeek();
  const form = useSchemaForm(availabilityRoutes.setWeek.body, {
    defaultValues: { slots },
    onSubmit: async (body) => {
      await save.mutateAsync({ body });
      toast.success('Your week is saved.');
      if (body.slots.length > 0) goBack();
    },
  });
  // The week first shown may be the phone's saved copy. A newer one replaces it, but never an edit.
  const {
    reset,
    formState: { isDirty },
  } = form;
  const follow = useEffectEvent((saved: typeof slots) => isDirty || reset({ slots: saved }));
  useEffect(() => void follow(slots), [slots]);

  return (
    <Screen title="Availability" footer={<SubmitButton form={form} label="Save my week" />}>
      {slots.length === 0 && (
        <Notice>
          Families can find you, and you can apply to jobs, once your week has some hours.
        </Notice>
      )}
      <Field form={form} name="slots">
        {({ value, onChange }) => (
          <WeekSection week={value} timeZone={timeZone} onChange={onChange} />
        )}
      </Field>
      <TimeOffSection timeOff={timeOff} timeZone={timeZone} />
    </Screen>
  );
}

export function AvailabilityScreen(): ReactElement {
  const availability = useMyAvailability();
  if (availability.data) return <Editor {...availability.data} />;
  return (
    <Screen title="Availability">
      <NotLoaded query={availability} />
    </Screen>
  );
}
