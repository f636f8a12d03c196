import { disputeRoutes } from '@tendnest/shared';
import { reads, writes } from '../hooks';

export const useDisputeStatus = reads(disputeRoutes.read);
export const useOpenDispute = writes(disputeRoutes.open);
export const useAnswerDispute = writes(disputeRoutes.answer);
