import { UNKNOWN_STATUS, withFallback, type QuickCareOffer } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Loaded, Notice, PriceBar, Screen } from '@/components';
import { OfferDetails } from '@/features/jobs';
import { SafetyMenu } from '@/features/moderation';
import { openTab, useStack, type PropsOf } from '@/navigation';
import { useMoney } from '@/services';
import { useQuickCareOffer } from '@/services/api/endpoints/quickCare';
import { AcceptSheet } from '../components/AcceptSheet';
import { Countdown } from '../components/Countdown';

const NEWS = withFallback(
  {
    open: { tone: 'urgent', title: 'The first to accept is booked' },
    not_free: {
      tone: 'warning',
      title: "You can't take this one",
      children: "It doesn't fit your availability, area or types of care.",
    },
    yours: {
      tone: 'success',
      title: 'The job is yours',
      children: 'The address and care notes are in the session.',
    },
    taken: {
      tone: 'neutral',
      title: 'Already taken',
      children: 'Another caregiver accepted first.',
    },
    over: {
      tone: 'neutral',
      title: 'No longer needed',
      children: 'This request was cancelled or has expired.',
    },
  },
  { tone: 'neutral', title: UNKNOWN_STATUS.label }
);

function NextStep({ offer }: { offer: QuickCareOffer }): ReactElement {
  const { chance, sessionId } = offer;
  const { navigate } = useStack();
  const { money } = useMoney();
  const [isAccepting, setAccepting] = useState(false);
  if (sessionId)
    return <Button label="View session" onPress={() => navigate('SessionDetail', { sessionId })} />;
  if (chance === 'not_free') {
    return (
      <Button
        variant="secondary"
        label="Edit availability"
        onPress={() => navigate('Availability')}
      />
    );
  }
  if (chance !== 'open') {
    return (
      <Button variant="secondary" label="See other jobs" onPress={() => openTab('JobsFeed')} />
    );
  }
  return (
    <PriceBar price={money(offer.quote.caregiverTotal)} caption="take-home">
      <Button variant="urgent" grow label="Accept" onPress={() => setAccepting(true)} />
      {isAccepting && <AcceptSheet offer={offer} onClose={() => setAccepting(false)} />}
    </PriceBar>
  );
}

export function QuickCareOfferScreen({ route }: PropsOf<'QuickCareOffer'>): ReactElement {
  const reading = useQuickCareOffer({ params: { id: route.params.jobId } });
  const { data } = reading;
  return (
    <Screen
      title="Urgent job"
      refreshable
      actions={
        data && <SafetyMenu person={data.client} subjects={[{ kind: 'job', subjectId: data.id }]} />
      }
      footer={data && <NextStep offer={data} />}
    >
      <Loaded query={reading}>
        {(offer) => (
          <>
            <Notice {...NEWS[offer.chance]} />
            <OfferDetails offer={offer}>
              {offer.expiresAt && <Countdown until={offer.expiresAt} />}
            </OfferDetails>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
