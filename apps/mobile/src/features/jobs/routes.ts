import type { ScreensOf } from '@/navigation';
import { JobDetailScreen } from './screens/JobDetailScreen';
import { JobOfferScreen } from './screens/JobOfferScreen';
import { MyApplicationsScreen } from './screens/MyApplicationsScreen';
import { MyJobsScreen } from './screens/MyJobsScreen';
import { PostJobScreen } from './screens/PostJobScreen';

export type JobsScreens = {
  PostJob: { inviteCaregiverId?: string; likeJobId?: string } | undefined;
  JobDetail: { jobId: string };
  JobOffer: { jobId: string };
  MyJobs: undefined;
  MyApplications: undefined;
};

export const jobsScreens: ScreensOf<JobsScreens> = {
  PostJob: PostJobScreen,
  JobDetail: JobDetailScreen,
  JobOffer: JobOfferScreen,
  MyJobs: MyJobsScreen,
  MyApplications: MyApplicationsScreen,
};
