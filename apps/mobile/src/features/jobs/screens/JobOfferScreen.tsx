import type { JobApplication, JobOffer } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Loaded, Notice, Pill, Row, Screen, Section, Text } from '@/components';
import { SafetyMenu } from '@/features/moderation';
import type { PropsOf } from '@/navigation';
import { useJobOffer } from '@/services/api/endpoints/jobs';
import { ApplySheet } from '../components/ApplySheet';
import { OfferActions } from '../components/OfferActions';
import { OfferDetails } from '../components/OfferDetails';
import { applicationStatusPill, type StatusPillLook } from '../jobWords';

function calendarFit({ freeSessions, quote: { sessions } }: JobOffer): StatusPillLook {
  if (freeSessions === sessions.length) return { label: 'Fits your week', tone: 'success' };
  const label =
    freeSessions === 0
      ? "Doesn't fit your week"
      : `Free for ${freeSessions} of ${sessions.length} sessions`;
  return { label, tone: 'warning' };
}

function Invitation({
  name,
  application,
}: {
  name: string;
  application: JobApplication;
}): ReactElement {
  return application.askedAgain ? (
    <Notice tone="warning" icon="create" title={`${name} changed this job`}>
      Check the times, place and rate, then say whether you still want it.
    </Notice>
  ) : (
    <Notice tone="action" icon="mail-open" title={`${name} invited you`}>
      {application.invitationNote || 'Accept, and they can confirm the booking.'}
    </Notice>
  );
}

function OfferBody({ offer }: { offer: JobOffer }): ReactElement {
  const { application, status, booked, client } = offer;
  return (
    <>
      {application?.status === 'invited' && status === 'open' && (
        <Invitation name={client.displayName} application={application} />
      )}
      <OfferDetails offer={offer}>
        <Row wrap>
          {(application || status !== 'open') && (
            <Pill {...applicationStatusPill(application?.status, status, booked)} />
          )}
          {status === 'open' && offer.missing !== 'availability' && (
            <Pill {...calendarFit(offer)} />
          )}
        </Row>
      </OfferDetails>
      {application?.note ? (
        <Section title="Your note">
          <Text colour="secondary">{application.note}</Text>
        </Section>
      ) : null}
    </>
  );
}

export function JobOfferScreen({ route }: PropsOf<'JobOffer'>): ReactElement {
  const offer = useJobOffer({ params: { id: route.params.jobId } });
  const [isApplying, setApplying] = useState(false);
  return (
    <Screen
      title="Job"
      refreshable
      actions={
        offer.data && (
          <SafetyMenu
            person={offer.data.client}
            subjects={[{ kind: 'job', subjectId: offer.data.id }]}
          />
        )
      }
      footer={offer.data && <OfferActions offer={offer.data} onApply={() => setApplying(true)} />}
    >
      <Loaded query={offer}>{(loaded) => <OfferBody offer={loaded} />}</Loaded>
      {isApplying && offer.data && (
        <ApplySheet offer={offer.data} onClose={() => setApplying(false)} />
      )}
    </Screen>
  );
}
