import {
  careTypeNames,
  dayText,
  durationText,
  MINUTE_MS,
  timeRangeText,
  type SessionDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Avatar, Card, Column, Divider, FaceRow, Row, Text } from '@/components';
import { useMe } from '@/services';
import { SecuredPill, SessionStatusPill } from './SessionCard';

type Care = Pick<SessionDetail, 'person' | 'careType' | 'title'>;

export function CareHeading({ person, careType, title }: Care): ReactElement {
  const care = careTypeNames[careType];
  const { role } = useMe();
  return (
    <FaceRow face={<Avatar person={person} size={52} />}>
      <Text variant="overline">{role === 'caregiver' ? `${care} booked by` : care}</Text>
      <Text variant="subheading">{person.displayName}</Text>
      <Text variant="small">{title}</Text>
    </FaceRow>
  );
}

export function SessionHeading({ session }: { session: SessionDetail }): ReactElement {
  const { person, careType, title, start, end, timeZone } = session;
  const length = durationText((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
  return (
    <Card>
      <CareHeading person={person} careType={careType} title={title} />
      <Divider />
      <Column gap={0}>
        <Text variant="strong">{`${dayText(start, timeZone)} · ${length}`}</Text>
        <Text>{timeRangeText(start, end, timeZone)}</Text>
      </Column>
      <Row gap={6} wrap>
        <SessionStatusPill status={session.status} />
        <SecuredPill session={session} />
      </Row>
    </Card>
  );
}
