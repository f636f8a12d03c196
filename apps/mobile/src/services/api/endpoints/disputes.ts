import { disputeRoutes } from '@tendnest/shared';
import { reads } from '../reads';
import { writes } from '../writes';

export const useDisputeStatus = reads(disputeRoutes.read, {
  shows: ['disputes', 'sessions'],
  about: 'id',
});
export const useOpenDispute = writes(disputeRoutes.open, { changes: ['disputes', 'money'] });
export const useAnswerDispute = writes(disputeRoutes.answer, { changes: ['disputes'] });
