import { countText, dateText, memberOperatorRoutes, numberText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { MemberLink, useRead } from '@/kit';
import type { OperatorMember } from './StandingButton';
import { STANDINGS } from './words';

function recordText(member: OperatorMember, note?: string | false): string {
  const { ratingAvg, ratingCount, record, openReports, removals } = member;
  return [
    `Joined ${dateText(member.createdAt)}`,
    ratingAvg && `${numberText(ratingAvg, 1)} from ${countText(ratingCount, 'review')}`,
    record?.noShows && countText(record.noShows, 'no-show'),
    openReports && countText(openReports, 'open report'),
    removals && `${countText(removals, 'item')} removed`,
    note,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  id: string;
  displayName: string;
  /** Something more of their past that bears on this decision. */
  note?: string | false;
}

/** A member in a decision: their name, with what counts for or against them. */
export function MemberRecord({ id, displayName, note }: Props): ReactElement {
  const { data: member, error } = useRead(memberOperatorRoutes.read, { params: { id } });
  const waiting = error ? "Their record didn't load." : 'Loading their record…';
  return (
    <>
      <MemberLink id={id} displayName={displayName} />{' '}
      {member && member.standing !== 'active' && STANDINGS[member.standing]}
      <p className="caption">{member ? recordText(member, note) : waiting}</p>
      {member?.standing === 'suspended' && <p className="caption">{member.standingReason}</p>}
    </>
  );
}
