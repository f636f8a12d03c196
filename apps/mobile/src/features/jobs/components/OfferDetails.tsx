import {
  amountForMinutes,
  durationText,
  minutesOf,
  moneyField,
  PLATFORM_FEE_PERCENT,
  relativeTimeText,
  type JobOffer,
} from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Card, Divider, FaceRow, Fact, Section, Text, ValueRow } from '@/components';
import { FamilyRecord } from '@/features/familyRecord';
import { useMoney, useNow } from '@/services';
import { CalendarWarnings, type WarnedOffer } from './CalendarWarnings';
import type { PlacedJob } from './JobFacts';
import { JobOverview } from './JobOverview';
import { sessionCountText, SessionDates, WithoutCare } from './SessionDates';

type QuotedSession = JobOffer['quote']['sessions'][number];

/** A session before an agreed raise is not paid at the job's rate, which is then left unsaid. */
function CareLine({ session, hourly }: { session: QuotedSession; hourly: string }): ReactElement {
  const { money, rate } = useMoney();
  const minutes = minutesOf({ start: new Date(session.start), end: new Date(session.end) });
  const isAtRate =
    amountForMinutes(moneyField.parse(hourly), minutes) === moneyField.parse(session.amount);
  const label = durationText(minutes) + (isAtRate ? ` at ${rate(hourly)}` : '');
  return <ValueRow label={label} value={money(session.amount)} />;
}

interface Props {
  offer: PlacedJob & WarnedOffer & Pick<JobOffer, 'description' | 'client' | 'quote'>;
  /** Goes at the end of the first card. */
  children?: ReactNode;
}

/** All that a caregiver weighs before saying yes: the job, the pay and the family's words. */
export function OfferDetails({ offer, children }: Props): ReactElement {
  const { money } = useMoney();
  const now = useNow();
  const { quote, client, description, recurrence } = offer;
  const [session] = quote.sessions;
  const varies = quote.sessions.some(({ amount }) => amount !== session?.amount);
  const which = varies ? 'the first' : 'each';
  return (
    <>
      <JobOverview job={offer}>{children}</JobOverview>
      <CalendarWarnings offer={offer} />
      <WithoutCare quote={quote} timeZone={offer.timeZone} />
      <Card>
        <FaceRow face={<Avatar person={client} size={40} />}>
          <Text variant="strong">{client.displayName}</Text>
          <Text variant="caption">
            {offer.direct ? 'Asked' : 'Posted'} {relativeTimeText(offer.createdAt, now)}
          </Text>
        </FaceRow>
        <FamilyRecord clientId={client.id} />
        {description !== '' && <Divider />}
        {description !== '' && <Text>{description}</Text>}
        {(offer.status === 'open' || offer.status === 'requested') && (
          <Fact icon="lock-closed-outline">
            The address, names and care notes come with the booking.
          </Fact>
        )}
      </Card>
      {session && (
        <Section title={recurrence ? `Your pay for ${which} session` : 'Your pay'}>
          <Card>
            <CareLine session={session} hourly={offer.rate} />
            <ValueRow
              label={`Tendnest fee (${session.feePercent ?? PLATFORM_FEE_PERCENT}%)`}
              value={money(`-${session.fee}`)}
            />
            <Divider />
            <ValueRow strong label="You take home" value={money(session.caregiverAmount)} />
          </Card>
        </Section>
      )}
      {session && recurrence && (
        <Section title="Sessions">
          <Card>
            <SessionDates sessions={quote.sessions} timeZone={offer.timeZone}>
              {({ caregiverAmount }) => <Text variant="strong">{money(caregiverAmount)}</Text>}
            </SessionDates>
            <Divider />
            <ValueRow strong label={sessionCountText(quote)} value={money(quote.caregiverTotal)} />
          </Card>
        </Section>
      )}
    </>
  );
}
