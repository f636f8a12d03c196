import { careTypeNames, firstNameOf, isFormerMember, nearDayText } from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Column, Ornament, Row, Text } from '@/components';
import { useNow } from '@/services';
import type { SessionToReview } from '@/services/api/endpoints/reviews';

interface Props {
  session: SessionToReview;
  /** Puts it as a question. */
  asks?: boolean;
  trailing?: ReactNode;
}

export function SessionHeading({ session, asks, trailing }: Props): ReactElement {
  const { caregiver, careType, start, timeZone } = session;
  const now = useNow();
  const subject = isFormerMember(caregiver) ? 'this session' : firstNameOf(caregiver);
  return (
    <Row gap={12} align="flex-start">
      <Ornament>
        <Avatar person={caregiver} />
      </Ornament>
      <Column gap={2} grow accessible>
        <Text variant="strong">{asks ? `How was ${subject}?` : caregiver.displayName}</Text>
        <Text variant="small">
          {careTypeNames[careType]} · {nearDayText(start, timeZone, now)}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
