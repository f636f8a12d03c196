import { applicationRoutes, bookingRoutes, jobRoutes, quoteRoute } from '@tendnest/shared';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

export const CURRENT_JOBS = { query: { show: 'current' } } as const;
export const LAST_JOB = { query: { show: 'past', limit: 1 } } as const;

export const useQuote = reads(quoteRoute, { shows: [], fresh: 'minutes', keepPrevious: true });
export const useMyJobs = readsPages(jobRoutes.mine, {
  shows: ['jobs', 'sessions', 'people'],
  offline: true,
});
export const useJob = reads(jobRoutes.detail, { shows: ['jobs', 'sessions', 'people'] });
export const usePostJob = writes(jobRoutes.post, { changes: ['jobs'] });
export const useEditJob = writes(jobRoutes.edit, { changes: ['jobs'] });
export const useCloseJob = writes(jobRoutes.close, { changes: ['jobs', 'money'] });

export const useApplicants = readsPages(applicationRoutes.applicants, {
  shows: ['jobs', 'sessions', 'people'],
});
export const useOpenJobs = reads(applicationRoutes.openJobs, {
  shows: ['jobs', 'sessions', 'people'],
});
export const useInvite = writes(applicationRoutes.invite, { changes: ['jobs'] });
export const useAcceptApplicant = writes(bookingRoutes.accept, { changes: ['jobs'] });
export const useDeclineApplicant = writes(applicationRoutes.decline, { changes: ['jobs'] });

export const useJobOffer = reads(applicationRoutes.offer, {
  shows: ['jobs', 'sessions', 'people', 'profile', 'availability'],
});
export const useMyApplications = readsPages(applicationRoutes.mine, {
  shows: ['jobs', 'sessions', 'people'],
});
export const useApply = writes(applicationRoutes.apply, { changes: ['jobs'] });
export const useWithdrawApplication = writes(applicationRoutes.withdraw, { changes: ['jobs'] });
