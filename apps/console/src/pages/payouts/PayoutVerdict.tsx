import {
  transferOperatorRoutes,
  transferOutcomeNames,
  type TransferVerdict,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ReasonButton } from '@/kit';

const WORDS = {
  arrived: {
    label: 'Arrived',
    hint: 'It is booked as paid, and the caregiver is told. This sends no money.',
  },
  returned: {
    label: 'Returned',
    hint: "Only if the money is back in your processor's balance. The caregiver is asked for new bank details, and is then paid again.",
  },
  never_left: {
    label: 'Never left',
    hint: 'Only if the processor shows that no money moved. The amount goes out again, so a mistake pays it twice.',
  },
};

export function PayoutVerdict({
  id,
  outcome,
}: {
  id: string;
  outcome: TransferVerdict['outcome'];
}): ReactElement {
  return (
    <ReasonButton
      {...WORDS[outcome]}
      route={transferOperatorRoutes.closePayout}
      id={id}
      fields={{ outcome }}
      title={`Record that this payout ${transferOutcomeNames[outcome]}?`}
      submitLabel="Record it"
      done={`Recorded that the payout ${transferOutcomeNames[outcome]}`}
    />
  );
}
