import {
  APPLICATION_NOTE_LENGTH,
  counterOfferInput,
  firstNameOf,
  requestAnswerInput,
  type BookingRequestDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { MoneyField, Sheet, SubmitButton, TextField, useSchemaForm } from '@/components';
import { useMoney } from '@/services';
import { useCounterRequest, useDeclineRequest } from '@/services/api/endpoints/bookingRequests';

const declineForm = requestAnswerInput.extend({ rate: z.string() });

interface Props {
  request: BookingRequestDetail;
  answer: 'no' | 'rate';
  onClose: () => void;
}

/** A caregiver's answer where it is not a plain yes. */
export function AnswerSheet({ request, answer, onClose }: Props): ReactElement {
  const { rate } = useMoney();
  const decline = useDeclineRequest();
  const counter = useCounterRequest();
  const namesRate = answer === 'rate';
  const name = firstNameOf(request.client);
  const params = { id: request.id };
  const form = useSchemaForm<z.input<typeof counterOfferInput>>(
    namesRate ? counterOfferInput : declineForm,
    {
      defaultValues: { rate: '', note: '' },
      askBeforeLeaving: false,
      onSubmit: async (body) => {
        if (namesRate) await counter.mutateAsync({ params, body });
        else await decline.mutateAsync({ params, body: { note: body.note } });
        onClose();
      },
    }
  );
  return (
    <Sheet
      visible
      title={namesRate ? 'Name another rate' : 'Decline this request'}
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label={namesRate ? 'Send my rate' : 'Send my answer'} />}
    >
      {namesRate && (
        <MoneyField
          form={form}
          name="rate"
          label="Your rate"
          suffix="an hour"
          hint={`${name} offers ${rate(request.rate)}. You are booked if they confirm and pay at yours.`}
        />
      )}
      <TextField
        form={form}
        name="note"
        label={`Note to ${name} (optional)`}
        multiline
        limit={APPLICATION_NOTE_LENGTH}
      />
    </Sheet>
  );
}
