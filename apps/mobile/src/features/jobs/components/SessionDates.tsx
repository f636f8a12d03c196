import {
  countText,
  daysText,
  dayText,
  PLANNED_WEEKS,
  timeRangeText,
  type JobQuote,
} from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { Column, FirstFew, Notice, Row, Text } from '@/components';

/** "1 session", or "60 sessions in 12 weeks" where more follow. */
export function sessionCountText({ sessions, continues }: JobQuote): string {
  return `${countText(sessions.length, 'session')}${continues ? ` in ${PLANNED_WEEKS} weeks` : ''}`;
}

interface Props<Session> {
  sessions: Session[];
  timeZone: string | undefined;
  /** What stands beside each session. */
  children: (session: Session) => ReactNode;
}

export function SessionDates<Session extends { start: string; end: string }>({
  sessions,
  timeZone,
  children,
}: Props<Session>): ReactElement {
  return (
    <FirstFew noun="session">
      {sessions.map((session) => (
        <Row key={session.start} gap={12} align="flex-start" accessible>
          <Column gap={0} grow>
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
