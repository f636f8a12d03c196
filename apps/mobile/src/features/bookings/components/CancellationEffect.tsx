import {
  countText,
  dayAndTimeText,
  FREE_CANCELLATION_MS,
  hoursText,
  timeText,
  type RouteReply,
  type SessionDetail,
  type sessionRoutes,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { useMe, useMoney } from '@/services';

type CancellationQuote = RouteReply<typeof sessionRoutes.cancellationQuote>;

interface Props {
  session: SessionDetail;
  quote: CancellationQuote;
  chosen: CancellationQuote['session'];
}

function ForCaregiver({ session, chosen }: Props): ReactElement {
  const told = `${session.person.displayName} is told at once and pays nothing.`;
  if (session.status === 'missed') {
    return (
      <Notice
        tone="warning"
        title="This counts as a no-show"
      >{`It stays on your record for 12 months. ${told}`}</Notice>
    );
  }
  return chosen.lateSessions > 0 ? (
    <Notice tone="warning" title="This is a late cancellation">
      {`Cancelling within ${hoursText(FREE_CANCELLATION_MS)} stays on your record for 12 months. ${told}`}
    </Notice>
  ) : (
    <Notice title="Your record isn't affected">{told}</Notice>
  );
}

function ForClient({ session, quote, chosen }: Props): ReactElement {
  const { money } = useMoney();
  const { person, timeZone } = session;
  if (chosen.lateSessions === 0) {
    const until = quote.freeUntil
      ? ` It stays free until ${dayAndTimeText(quote.freeUntil, timeZone)}.`
      : '';
    return (
      <Notice
        tone="success"
        title="Cancelling is free"
      >{`Anything held on your card is released.${until}`}</Notice>
    );
  }
  const late = chosen.sessions === 1 ? '' : ` of ${countText(chosen.lateSessions, 'session')}`;
  const notice = `under ${hoursText(FREE_CANCELLATION_MS)}' notice`;
  const cause = quote.movedLate ? `You moved this session with ${notice}, so` : `With ${notice}`;
  return (
    <>
      <Notice tone="warning" title={`Cancelling costs ${money(chosen.cost)}`}>
        {`${cause} you pay half${late}, for the time that ${person.displayName} kept free. The rest is released.`}
      </Notice>
      {quote.freeFrom && (
        <Notice title={`Free from ${timeText(quote.freeFrom, timeZone)}`}>
          {`If ${person.displayName} still hasn't checked in by then, cancelling costs nothing.`}
        </Notice>
      )}
    </>
  );
}

/** What cancelling now would mean for the person who asks. */
export function CancellationEffect(props: Props): ReactElement {
  return useMe().role === 'client' ? <ForClient {...props} /> : <ForCaregiver {...props} />;
}
