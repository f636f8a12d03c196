import type { ListedSession } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Pill } from '@/components';
import { useMe } from '@/services';

/** Marks only the session that a proposal names, however many later ones it covers. */
export function ProposalPill({ session }: { session: ListedSession }): ReactElement | null {
  const { role } = useMe();
  if (session.proposal?.sessionId !== session.id) return null;
  return session.proposal.proposedBy === role ? (
    <Pill label="Change proposed" icon="swap-horizontal" />
  ) : (
    <Pill label="Change to answer" tone="warning" icon="swap-horizontal" />
  );
}
