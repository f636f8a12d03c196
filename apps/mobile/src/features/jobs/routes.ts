import type { ScreensOf } from '@/navigation';

export type JobsScreens = {
  PostJob: { inviteCaregiverId?: string; likeJobId?: string } | undefined;
  JobDetail: { jobId: string };
  JobOffer: { jobId: string };
  MyJobs: undefined;
  MyApplications: undefined;
};

export const jobsScreens: ScreensOf<JobsScreens> = {};
