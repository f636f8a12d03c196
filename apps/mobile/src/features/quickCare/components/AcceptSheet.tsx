import { dayAndTimeText, durationText, type QuickCareOffer } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Chips, Labelled, Sheet, Text, toast } from '@/components';
import { haptics } from '@/services';
import { useAcceptQuickCare } from '@/services/api/endpoints/quickCare';

const QUESTION = 'How soon can you be there?';

export function AcceptSheet({
  offer,
  onClose,
}: {
  offer: QuickCareOffer;
  onClose: () => void;
}): ReactElement {
  const { id, arrivals, durationMin, start, timeZone } = offer;
  const acceptance = useAcceptQuickCare();
  const [arrivalMin, setArrivalMin] = useState<number>();

  async function accept(): Promise<void> {
    await acceptance.mutateAsync({ params: { id }, body: { arrivalMin } });
    haptics.success();
    onClose();
  }

  return (
    <Sheet
      visible
      title="Take this job"
      onClose={onClose}
      footer={
        <Button
          variant="urgent"
          label="Accept and book"
          disabled={arrivals !== null && arrivalMin === undefined}
          busy={acceptance.isPending}
          onPress={() => accept().catch(toast.error)}
        />
      }
    >
      {arrivals && (
        <Labelled label={QUESTION}>
          <Chips
            label={QUESTION}
            options={arrivals.map((value) => ({ value, label: durationText(value) }))}
            value={arrivalMin}
            onChange={setArrivalMin}
          />
        </Labelled>
      )}
      <Text colour="secondary">
        The session starts {arrivals ? 'then' : dayAndTimeText(start, timeZone)} and lasts{' '}
        {durationText(durationMin)}. You are booked at once, and the payment is already held.
      </Text>
    </Sheet>
  );
}
