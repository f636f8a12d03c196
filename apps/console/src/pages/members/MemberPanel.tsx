import { countText, dateText, memberOperatorRoutes, numberText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { DetailPanel, Facts, Loaded, Section, Tabs, useAddressValue, useRead } from '@/kit';
import { Bookings } from './Bookings';
import { Claims } from './Claims';
import { ConfirmEmailButton } from './ConfirmEmailButton';
import { Incidents } from './Incidents';
import { Messages, WriteButton } from './Messages';
import { AddNoteButton, Notes } from './Notes';
import { Profile } from './Profile';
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
      {member.standing !== 'deleted' && <Notes memberId={id} />}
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

const PARTS = { Account: MemberFacts, Profile, Claims, Bookings, Messages };
type Part = keyof typeof PARTS;

/** All but the bookings is erased with an account. */
function partsOf({ standing, role }: OperatorMember): Part[] {
  if (standing === 'deleted') return ['Account', 'Bookings'];
  return (Object.keys(PARTS) as Part[]).filter((part) => part !== 'Claims' || role === 'caregiver');
}

function MemberFile({ member }: { member: OperatorMember }): ReactElement {
  const [chosen, setPart] = useAddressValue('part');
  const parts = partsOf(member);
  const part = parts.find((each) => each === chosen) ?? 'Account';
  const Shown = PARTS[part];
  return (
    <>
      <div className="row">
        <Tabs
          label="Part to show"
          options={Object.fromEntries(parts.map((each) => [each, each]))}
          value={part}
          onChange={setPart}
        />
      </div>
      <Shown member={member} />
    </>
  );
}

export function MemberPanel({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const reading = useRead(memberOperatorRoutes.read, { params: { id } });
  const { data } = reading;
  return (
    <DetailPanel
      title={data?.displayName ?? 'Member'}
      wide
      onClose={onClose}
      actions={
        data &&
        data.standing !== 'deleted' && (
          <>
            <WriteButton member={data} />
            <AddNoteButton member={data} />
            <StandingButton member={data} />
            {data.emailUnconfirmed && <ConfirmEmailButton member={data} />}
          </>
        )
      }
    >
      <Loaded query={reading}>{(member) => <MemberFile member={member} />}</Loaded>
    </DetailPanel>
  );
}
