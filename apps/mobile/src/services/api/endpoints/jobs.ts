import { applicationRoutes, bookingRoutes, jobRoutes, quoteRoute } from '@tendnest/shared';
import { reads, readsPages, writes } from '../hooks';

export const useQuote = reads(quoteRoute, { keepPrevious: true, staleTime: Infinity });
export const useMyJobs = readsPages(jobRoutes.mine, { offline: true });
export const useJob = reads(jobRoutes.detail);
export const usePostJob = writes(jobRoutes.post);
export const useCloseJob = writes(jobRoutes.close);

export const useApplicants = readsPages(applicationRoutes.applicants);
export const useOpenJobs = reads(applicationRoutes.openJobs);
export const useInvite = writes(applicationRoutes.invite);
export const useAcceptApplicant = writes(bookingRoutes.accept);
export const useDeclineApplicant = writes(applicationRoutes.decline);

export const useJobOffer = reads(applicationRoutes.offer);
export const useMyApplications = readsPages(applicationRoutes.mine);
export const useApply = writes(applicationRoutes.apply);
export const useWithdrawApplication = writes(applicationRoutes.withdraw);
