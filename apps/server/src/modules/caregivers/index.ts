export { CaregiversModule } from './caregivers.module';
export { caregiverChanged, Caregivers } from './caregivers.service';
export { profileIsOpenTo } from './profile-reader';
export { summaryFrom, summaryJson, summaryValues } from './summary';
