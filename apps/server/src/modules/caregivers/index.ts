export { CaregiversModule } from './caregivers.module';
export { caregiverChanged } from './caregivers.events';
export { CaregiversService } from './caregivers.service';
export { profileIsOpenTo, ProfileViews } from './profile.views';
export { summaryJson } from './summary.sql';
export { assertTakingWork, notTakingWork } from './taking-work';
export { isVerifiedFor } from './verified-for.sql';
export { Caregiver } from './caregiver.entity';
