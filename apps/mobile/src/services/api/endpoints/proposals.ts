import { dateRangeRoutes, MINUTE_MS, proposalRoutes, type SessionProposal } from '@tendnest/shared';
import { amend, type Amendment } from '../amendments';
import { reads } from '../reads';
import { writes } from '../writes';

const changes = ['sessions', 'jobs', 'money'] as const;
const QUOTE = { shows: ['sessions'], everyMs: MINUTE_MS } as const;
const ANSWER = {
  changes,
  fromReply: (proposal: SessionProposal): Amendment[] => [
    amend(proposalRoutes.read, () => proposal, { params: { id: proposal.id } }),
  ],
};

export const useChangeQuote = reads(proposalRoutes.quote, QUOTE);
export const useProposal = reads(proposalRoutes.read, {
  shows: ['sessions', 'people'],
  privateDetails: {
    neededUntil: ({ effect, lapsesAt }) => effect && lapsesAt,
    without: (proposal) => ({ ...proposal, effect: null }),
  },
});
export const usePropose = writes(proposalRoutes.propose, { changes: ['sessions'] });
export const useAcceptProposal = writes(proposalRoutes.accept, ANSWER);
export const useRecheckProposal = writes(proposalRoutes.recheck, ANSWER);
export const useDeclineProposal = writes(proposalRoutes.decline, ANSWER);

export const useBookingsElsewhere = reads(proposalRoutes.bookingsElsewhere, {
  shows: ['sessions', 'family', 'people'],
});
export const askForBookingsElsewhere = useBookingsElsewhere.ask;

export const useRangeQuote = reads(dateRangeRoutes.quote, { ...QUOTE, fresh: 'once' });
export const useCancelRange = writes(dateRangeRoutes.cancel, { changes });
