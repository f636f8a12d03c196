import { countText, dayText, PLANNED_WEEKS, timeRangeText, type JobQuote } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, FirstFew, Row, Text } from '@/components';
import { useMoney } from '@/services';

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
  return (
    <FirstFew noun="session">
      {sessions.map((session) => (
        <Row key={session.start} accessible>
          <Column gap={0} grow>
            <Text>{dayText(session.start, timeZone)}</Text>
            <Text variant="small">{timeRangeText(session.start, session.end, timeZone)}</Text>
          </Column>
          <Text>{money(session[sum])}</Text>
        </Row>
      ))}
    </FirstFew>
  );
}
