import { MINUTE_MS, QUICK_CARE_WAIT_MINUTES } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, ProgressBar, Text } from '@/components';
import { useNow } from '@/services';

export function Countdown({ until }: { until: string }): ReactElement {
  const now = useNow().getTime();
  // The server ends the wait, so a phone whose clock is off stays within these bounds.
  const minutes = Math.min(
    QUICK_CARE_WAIT_MINUTES,
    Math.max(1, Math.ceil((Date.parse(until) - now) / MINUTE_MS))
  );
  return (
    <Column gap={6}>
      <ProgressBar value={minutes / QUICK_CARE_WAIT_MINUTES} label="Time left" colour="urgent" />
      <Text variant="label" colour="urgent">
        {minutes} min left to accept
      </Text>
    </Column>
  );
}
