import { PLANNED_WEEKS, type JobQuote } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Divider, Text, ValueRow } from '@/components';
import { useMoney } from '@/services';
import { sessionCountText, SessionDates } from './SessionDates';

/** The sessions of a job and what they cost its client. */
export function CostCard({
  quote,
  timeZone,
}: {
  quote: JobQuote;
  timeZone?: string;
}): ReactElement {
  const { money } = useMoney();
  return (
    <Card>
      <SessionDates sessions={quote.sessions} timeZone={timeZone}>
        {({ amount }) => <Text variant="strong">{money(amount)}</Text>}
      </SessionDates>
      <Divider />
      <ValueRow strong label={sessionCountText(quote)} value={money(quote.total)} />
      <Text variant="caption">
        {quote.continues && `Later sessions are added ${PLANNED_WEEKS} weeks ahead. `}
        You pay for each session after it takes place. There is no booking fee.
      </Text>
    </Card>
  );
}
