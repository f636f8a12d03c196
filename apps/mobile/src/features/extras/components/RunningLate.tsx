import { centsToDecimal, durationText, firstNameOf } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, confirm, Row, Text, toast } from '@/components';
import { useMoney } from '@/services';
import { useAskForExtra } from '@/services/api/endpoints/extras';
import { agreedIds } from '../agreedIds';
import { timePrice } from '../timePrice';
import type { ExtrasProps } from '../types';

const MINUTES = [15, 30, 60];

export function RunningLate({ sessionId, extras }: ExtrasProps): ReactElement {
  const { money } = useMoney();
  const asking = useAskForExtra();
  const name = firstNameOf({ displayName: extras.personName });

  async function ask(minutes: number): Promise<void> {
    const expectedCost = centsToDecimal(timePrice(extras, minutes));
    const isSure = await confirm({
      title: `Ask ${name} to stay ${durationText(minutes)} more?`,
      message: `If ${name} agrees, you pay ${money(expectedCost)} more at check-out.`,
      confirmLabel: `Ask ${name}`,
    });
    if (!isSure) return;
    const body = { kind: 'time', minutes, expectedCost, seenAgreed: agreedIds(extras) } as const;
    await asking.mutateAsync({ params: { id: sessionId }, body }).catch(toast.error);
  }

  return (
    <>
      <Text variant="small">{`Ask ${name} for more minutes, at ${money(extras.rate)} an hour.`}</Text>
      <Row wrap>
        {MINUTES.map((minutes) => (
          <Button
            key={minutes}
            variant="secondary"
            compact
            grow
            label={`+${minutes}`}
            spokenLabel={`+${minutes} minutes`}
            disabled={asking.isPending}
            onPress={() => ask(minutes)}
          />
        ))}
      </Row>
    </>
  );
}
