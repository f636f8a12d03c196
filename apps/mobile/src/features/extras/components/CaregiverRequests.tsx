import { centsToDecimal, durationText, firstNameOf } from '@tendnest/shared';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Button, Sheet, Text, toast } from '@/components';
import { useMoney } from '@/services';
import { useAskForExtra } from '@/services/api/endpoints/extras';
import { agreedIds } from '../agreedIds';
import { timePrice } from '../timePrice';
import type { ExtrasProps } from '../types';
import { ExpenseSheet } from './ExpenseSheet';
import { MINUTES_STEP, MinutesStepper } from './MinutesStepper';

const USUAL_MINUTES = 15;

function TimeSheet({
  sessionId,
  extras,
  onClose,
}: ExtrasProps & { onClose: () => void }): ReactElement {
  const asking = useAskForExtra();
  const [minutes, setMinutes] = useState(extras.lateMinutes || USUAL_MINUTES);
  const price = useMoney().money(centsToDecimal(timePrice(extras, minutes)));
  const [seenAgreed] = useState(agreedIds(extras));
  const agreedSince = extras.items.find(
    ({ id, kind, status }) => kind === 'time' && status === 'approved' && !seenAgreed.includes(id)
  )?.minutes;
  const name = firstNameOf({ displayName: extras.personName });
  useEffect(() => {
    if (!agreedSince) return;
    onClose();
    toast.info(
      `${name} has agreed to ${durationText(agreedSince)} more, so there's no need to ask.`
    );
  }, [agreedSince, name, onClose]);
  const send = (): Promise<void> =>
    asking
      .mutateAsync({ params: { id: sessionId }, body: { kind: 'time', minutes, seenAgreed } })
      .then(onClose, toast.error);
  return (
    <Sheet
      visible
      title="Extra time"
      onClose={onClose}
      footer={<Button label={`Ask for ${price}`} busy={asking.isPending} onPress={send} />}
    >
      <MinutesStepper extras={extras} min={MINUTES_STEP} value={minutes} onChange={setMinutes} />
      <Text variant="small">Tendnest takes its usual fee from extra time.</Text>
    </Sheet>
  );
}

export function CaregiverRequests(props: ExtrasProps): ReactElement {
  const { lateMinutes, personName } = props.extras;
  const [sheet, setSheet] = useState<'time' | 'expense'>();
  const close = useCallback(() => setSheet(undefined), []);
  return (
    <>
      <Text variant="small">
        {`Stayed longer, or paid for something? Ask ${firstNameOf({ displayName: personName })} for it below.`}
      </Text>
      <Button
        variant={lateMinutes > 0 ? 'primary' : 'secondary'}
        compact
        icon="time-outline"
        label={lateMinutes > 0 ? `Ask for ${durationText(lateMinutes)} more` : 'Ask for extra time'}
        onPress={() => setSheet('time')}
      />
      <Button
        variant="secondary"
        compact
        icon="receipt-outline"
        label="Add an expense"
        onPress={() => setSheet('expense')}
      />
      {sheet === 'time' && <TimeSheet {...props} onClose={close} />}
      {sheet === 'expense' && <ExpenseSheet {...props} onClose={close} />}
    </>
  );
}
