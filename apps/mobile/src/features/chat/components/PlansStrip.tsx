import type { UnderWay } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Column, Row, Text } from '@/components';
import { BookSheet, OpenRequest, useLeadsToBooking, useOpenRequest } from '@/features/requests';
import { GUTTER, themed } from '@/theme';
import { UnderWayRow } from './UnderWayRow';

interface Props {
  personId: string;
  underWay?: UnderWay | null;
  canBook: boolean;
}

export function PlansStrip({ personId, underWay, canBook }: Props): ReactElement | null {
  const styles = useStyles();
  const request = useOpenRequest(personId);
  const [isBooking, setBooking] = useState(false);
  useLeadsToBooking(canBook ? [personId] : []);
  if (!request && !underWay && !canBook) return null;

  function plan(): ReactElement {
    if (request) return <OpenRequest personId={personId} />;
    return underWay ? (
      <UnderWayRow {...underWay} />
    ) : (
      <Text variant="small">Have a day in mind?</Text>
    );
  }

  return (
    <Row gap={12} style={styles.strip}>
      <Column gap={0} grow>
        {plan()}
      </Column>
      {canBook && <Button compact label="Book" onPress={() => setBooking(true)} />}
      {isBooking && <BookSheet caregiverId={personId} onClose={() => setBooking(false)} />}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  strip: {
    minHeight: 60,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colours.outline,
    backgroundColor: colours.card,
  },
}));
