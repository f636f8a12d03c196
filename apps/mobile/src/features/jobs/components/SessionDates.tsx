import {
  countText,
  daysText,
  dayText,
  PLANNED_WEEKS,
  timeRangeText,
  type JobQuote,
} from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, FirstFew, Notice, Row, Text } from '@/components';
import { useIsCramped } from '@/theme';

/** "1 session", or "60 sessions in 12 weeks" where more follow. */
export function sessionCountText({ sessions, continues }: JobQuote): string {
  return `${countText(sessions.length, 'session')}${continues ? ` in ${PLANNED_WEEKS} weeks` : ''}`;
}

interface Props<Session> {
  sessions: Session[];
  timeZone: string | undefined;
  /** What stands beside each session, or under it in large text. */
  children: (session: Session) => ReactNode;
}

export function SessionDates<Session extends { start: string; end: string }>({
  sessions,
  timeZone,
  children,
}: Props<Session>): ReactElement {
  const isCramped = useIsCramped();
  return (
    <FirstFew noun="session">
      {sessions.map((session) => (
        <Row
          key={session.start}
          gap={isCramped ? 0 : 12}
          align="flex-start"
          justify="flex-end"
          wrap={isCramped}
          accessible
        >
          <Column gap={0} grow={!isCramped} style={isCramped && styles.wholeLine}>
            <Text variant="strong">{dayText(session.start, timeZone)}</Text>
            <Text variant="small">{timeRangeText(session.start, session.end, timeZone)}</Text>
          </Column>
          {children(session)}
        </Row>
      ))}
    </FirstFew>
  );
}

/** The times of a job that its caregiver does not cover. */
export function WithoutCare({
  quote: { withoutCare },
  timeZone,
}: {
  quote: JobQuote;
  timeZone: string | undefined;
}): ReactElement | null {
  if (withoutCare.length === 0) return null;
  return (
    <Notice tone="warning" title={`${countText(withoutCare.length, 'session')} without care`}>
      {`Left out, and not in the total: ${daysText(withoutCare, timeZone)}.`}
    </Notice>
  );
}

const styles = StyleSheet.create({ wholeLine: { width: '100%' } });
