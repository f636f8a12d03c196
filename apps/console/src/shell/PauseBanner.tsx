import { dayAndTimeText, moneyOperatorRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useRead } from '@/kit';

export function PauseBanner(): ReactElement | null {
  const lost = useRead(moneyOperatorRoutes.pause).data?.lostTime;
  if (!lost) return null;
  return (
    <section className="pause" aria-label="Money is paused">
      <strong>Money is paused after a restore</strong>
      <p>
        The records went back to {dayAndTimeText(lost.start)}. Nothing is held, charged, refunded or
        paid out, no session becomes missed, and nobody can pay for a new booking until you run{' '}
        <code>tendnest payments reconcile</code> on the server.
      </p>
    </section>
  );
}
