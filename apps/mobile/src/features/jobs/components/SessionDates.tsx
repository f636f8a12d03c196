import { countText, dayText, PLANNED_WEEKS, timeRangeText, type JobQuote } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Column, Row, Text } from '@/components';
import { useMoney } from '@/services';

const SHOWN_AT_FIRST = 3;

/** "1 session", or "60 sessions in 12 weeks" where more follow. */
export function sessionCountText({ sessions, continues }: JobQuote): string {
  return `${countText(sessions.length, 'session')}${continues ? ` in ${PLANNED_WEEKS} weeks` : ''}`;
}

interface Props {
  quote: JobQuote;
  timeZone: string | undefined;
  /** Which sum stands beside each session. */
  sum: 'amount' | 'caregiverAmount';
}

export function SessionDates({ quote: { sessions }, timeZone, sum }: Props): ReactElement {
  const { money } = useMoney();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Column gap={8}>
      {(showsAll ? sessions : sessions.slice(0, SHOWN_AT_FIRST)).map((session) => (
        <Row key={session.start} accessible>
          <Column gap={0} grow>
            <Text>{dayText(session.start, timeZone)}</Text>
            <Text variant="small">{timeRangeText(session.start, session.end, timeZone)}</Text>
          </Column>
          <Text>{money(session[sum])}</Text>
        </Row>
      ))}
      {sessions.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          compact
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          label={showsAll ? 'Show fewer' : `Show all ${sessions.length}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Column>
  );
}
