import { dayAndTimeText, withFallback, type UnderWay } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow } from '@/components';
import { useLink, type Destination } from '@/navigation';
import { useMe, useNow } from '@/services';

const LOOKS = withFallback(
  {
    session: { icon: 'calendar-outline', tone: 'success', title: 'Next session' },
    invitation: { icon: 'paper-plane-outline', tone: 'info', title: 'Open invitation' },
    application: { icon: 'hand-left-outline', tone: 'info', title: 'Open application' },
  },
  { icon: 'calendar-outline', tone: 'neutral', title: 'Coming up' }
);

export function UnderWayRow({ kind, id, start, timeZone }: UnderWay): ReactElement {
  const isClient = useMe().role === 'client';
  const hasBegun = new Date(start) <= useNow() && kind === 'session';
  const destination: Destination =
    kind === 'session'
      ? ['SessionDetail', { sessionId: id }]
      : [isClient ? 'JobDetail' : 'JobOffer', { jobId: id }];
  return (
    <ItemRow
      {...LOOKS[kind]}
      {...(hasBegun && { title: 'Current session' })}
      subtitle={dayAndTimeText(start, timeZone)}
      onPress={useLink(...destination)}
    />
  );
}
