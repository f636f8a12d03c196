import {
  countText,
  FREE_CANCELLATION_MS,
  hoursText,
  type RouteReply,
  type sessionRoutes,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Divider, Text, ValueRow } from '@/components';
import { useMe, useMoney } from '@/services';

type Quote = RouteReply<typeof sessionRoutes.costOfLeaving>;

/** What blocking someone, or deleting the account, does to booked sessions. */
export function CancelledSessions({
  quote: { sessions, lateSessions, cost },
}: {
  quote: Quote;
}): ReactElement {
  const { money } = useMoney();
  const isClient = useMe().role === 'client';
  const late = `${countText(lateSessions, 'session')} ${lateSessions === 1 ? 'starts' : 'start'} within ${hoursText(FREE_CANCELLATION_MS)}`;
  const lateRule = isClient
    ? `${late}, so half of the price is charged. The rest is released.`
    : `${late}, which counts as a late cancellation. Families pay nothing.`;
  return (
    <Card tone={lateSessions > 0 ? 'warning' : undefined}>
      <ValueRow label="Sessions to be cancelled" value={sessions > 0 ? String(sessions) : 'None'} />
      <Divider />
      <ValueRow label="Cost to you" value={Number(cost) > 0 ? money(cost) : 'Free'} strong />
      {lateSessions > 0 && <Text variant="small">{lateRule}</Text>}
    </Card>
  );
}
