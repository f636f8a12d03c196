import { countText, dateText, memberOperatorRoutes, numberText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { DetailPanel, Facts, Loaded, Section, useRead } from '@/kit';
import { ConfirmEmailButton } from './ConfirmEmailButton';
import { Incidents } from './Incidents';
import { StandingButton, type OperatorMember } from './StandingButton';
import { ROLE_NAMES, STANDINGS } from './words';

function MemberFacts({ member }: { member: OperatorMember }): ReactElement {
  const { id, record, ratingAvg, ratingCount } = member;
  return (
    <>
      <Facts
        facts={{
          Account: STANDINGS[member.standing],
          [member.standing === 'active' ? 'Reinstated because' : 'Because']: member.standingReason,
          Role: ROLE_NAMES[member.role],
          Town: member.town,
          Joined: dateText(member.createdAt),
          Reports: <Link to={`/reports?about=${id}`}>{numberText(member.openReports)} open</Link>,
          Removed: (
            <Link to={`/reports?about=${id}&view=closed`}>
              {countText(member.removals, 'item')}
            </Link>
          ),
          Bookings: (
            <Link to={`/bookings?q=${id}`}>
              {countText(member.upcomingSessions, 'upcoming session')}
            </Link>
          ),
          Badges: member.role === 'caregiver' && (
            <Link to={`/badges?caregiver=${id}`}>Correct or take back</Link>
          ),
          History: <Link to={`/audit-log?subject=${id}`}>What operators have done</Link>,
        }}
      />
      {record && (
        <>
          <Section title="Track record">
            <Facts
              facts={{
                Rating: ratingAvg
                  ? `${numberText(ratingAvg, 1)} from ${countText(ratingCount, 'review')}`
                  : 'New',
                Completed: `${countText(record.sessions, 'session')} with ${countText(record.families, 'family', 'families')}`,
                'On time': record.onTimePercent !== null && `${record.onTimePercent}%`,
                'Last 12 months': `${countText(record.noShows, 'no-show')}, ${countText(record.lateCancellations, 'late cancellation')}`,
              }}
            />
          </Section>
          <Incidents caregiverId={id} />
        </>
      )}
    </>
  );
}

export function MemberPanel({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const reading = useRead(memberOperatorRoutes.read, { params: { id } });
  const { data } = reading;
  return (
    <DetailPanel
      title={data?.displayName ?? 'Member'}
      onClose={onClose}
      actions={
        data && (
          <>
            <StandingButton member={data} />
            {data.emailUnconfirmed && <ConfirmEmailButton member={data} />}
          </>
        )
      }
    >
      <Loaded query={reading}>{(member) => <MemberFacts member={member} />}</Loaded>
    </DetailPanel>
  );
}
