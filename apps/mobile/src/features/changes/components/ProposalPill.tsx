import type { ListedSession } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Pill } from '@/components';
import { useMe } from '@/services';

const UNANSWERED = { myTurn: 'Change to answer', theirTurn: 'Change proposed' };
const UNPAID = { myTurn: 'Change to pay for', theirTurn: 'Change awaits payment' };

/** Marks only the session that a proposal names, however many later ones it covers. */
export function ProposalPill({ session }: { session: ListedSession }): ReactElement | null {
  const { role } = useMe();
  if (session.proposal?.sessionId !== session.id) return null;
  const { agreed, proposedBy } = session.proposal;
  const isMyTurn = agreed ? role === 'client' : proposedBy !== role;
  const labels = agreed ? UNPAID : UNANSWERED;
  return isMyTurn ? (
    <Pill label={labels.myTurn} tone="warning" icon="swap-horizontal" />
  ) : (
    <Pill label={labels.theirTurn} icon="swap-horizontal" />
  );
}
