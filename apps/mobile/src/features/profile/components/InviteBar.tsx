import { askedRate, type CaregiverSummaryReply, type CareType } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, PriceBar } from '@/components';
import { AcceptButton } from '@/features/jobs';
import { BookSheet, knownRegular } from '@/features/requests';
import { useMoney } from '@/services';
import { useOpenJobs } from '@/services/api/endpoints/jobs';
import { pendingAmong } from '../pendingJob';
import { ContactButtons } from './ContactButtons';

interface Props {
  caregiver: CaregiverSummaryReply;
  /** The one that was searched for. */
  careType?: CareType;
  isPaused: boolean;
}

export function InviteBar({ caregiver, careType, isPaused }: Props): ReactElement {
  const asked = askedRate(caregiver, careType);
  const [isBooking, setBooking] = useState(false);
  const { rate } = useMoney();
  const pending = pendingAmong(useOpenJobs({ params: { id: caregiver.id } }).data?.items);
  const applied = pending?.application?.status === 'applied' ? pending.application : undefined;
  return (
    <>
      <PriceBar
        price={rate(applied?.rate ?? asked.amount)}
        caption={applied ? 'for your job' : asked.isLowest ? 'and up' : undefined}
      >
        <ContactButtons caregiver={caregiver} isPaused={isPaused} place="bar" />
        {applied ? (
          <AcceptButton applicationId={applied.id} name={caregiver.displayName} />
        ) : (
          <Button grow label="Book" disabled={isPaused} onPress={() => setBooking(true)} />
        )}
      </PriceBar>
      {isBooking && (
        <BookSheet
          caregiverId={caregiver.id}
          known={knownRegular(caregiver)}
          onClose={() => setBooking(false)}
        />
      )}
    </>
  );
}
