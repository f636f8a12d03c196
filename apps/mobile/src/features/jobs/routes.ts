import type { ScreensOf } from '@/navigation';
import { EditJobScreen } from './screens/EditJobScreen';
import { JobDetailScreen } from './screens/JobDetailScreen';
import { JobOfferScreen } from './screens/JobOfferScreen';
import { MyApplicationsScreen } from './screens/MyApplicationsScreen';
import { MyJobsScreen } from './screens/MyJobsScreen';
import { PostJobScreen } from './screens/PostJobScreen';

export type JobsScreens = {
  PostJob: { inviteCaregiverId?: string; likeJobId?: string } | undefined;
  EditJob: { jobId: string };
  JobDetail: { jobId: string };
  JobOffer: { jobId: string };
  MyJobs: undefined;
  MyApplications: undefined;
};

export const jobsScreens: ScreensOf<JobsScreens> = {
  PostJob: PostJobScreen,
  EditJob: EditJobScreen,
  JobDetail: JobDetailScreen,
  JobOffer: JobOfferScreen,
  MyJobs: MyJobsScreen,
  MyApplications: MyApplicationsScreen,
};
