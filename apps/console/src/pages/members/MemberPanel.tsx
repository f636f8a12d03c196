import {
  countText,
  dateText,
  memberDeskRoutes,
  moderationReason,
  numberText,
  type RouteReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import {
  Button,
  DetailPanel,
  Facts,
  Loaded,
  ReasonDialog,
  Section,
  useAction,
  useRead,
} from '@/kit';
import { Incidents } from './Incidents';
import { ROLE_NAMES, STANDINGS } from './words';

interface Props {
  member: RouteReply<typeof memberDeskRoutes.read>;
}

function StandingButton({ member }: Props): ReactElement {
  const { id, displayName, standing, upcomingSessions } = member;
  // Fixed on opening, so that another operator's change cannot turn the dialog into its opposite.
  const [move, setMove] = useState<'Suspend' | 'Reinstate'>();
  const suspension = useAction(memberDeskRoutes.suspend, `${displayName} is suspended`);
  const reinstatement = useAction(memberDeskRoutes.reinstate, `${displayName} is reinstated`);
  const moves = {
    Suspend: {
      action: suspension,
      effect: `They are signed out and hidden at once. This cancels ${countText(upcomingSessions, 'upcoming session')}.`,
    },
    Reinstate: {
      action: reinstatement,
      effect: 'They can sign in again. Cancelled sessions stay cancelled.',
    },
  };
  const offered = standing === 'active' ? 'Suspend' : 'Reinstate';
  return (
    <>
      <Button look={offered === 'Suspend' ? 'danger' : 'main'} onClick={() => setMove(offered)}>
        {offered}
      </Button>
      {move && (
        <ReasonDialog
          title={`${move} ${displayName}?`}
          hint={`${moves[move].effect} Your reason goes to their confirmed email or phone.`}
          rule={moderationReason.shape.reason}
          submitLabel={`${move} member`}
          danger={move === 'Suspend'}
          onSubmit={(reason) =>
            moves[move].action.mutateAsync({ params: { id }, body: { reason } })
          }
          onClose={() => setMove(undefined)}
        />
      )}
    </>
  );
}

function MemberFacts({ member }: Props): ReactElement {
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
  const reading = useRead(memberDeskRoutes.read, { params: { id } });
  const { data } = reading;
  return (
    <DetailPanel
      title={data?.displayName ?? 'Member'}
      onClose={onClose}
      actions={data && data.standing !== 'deleted' && <StandingButton member={data} />}
    >
      <Loaded query={reading}>{(member) => <MemberFacts member={member} />}</Loaded>
    </DetailPanel>
  );
}
