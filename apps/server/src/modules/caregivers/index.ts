export { Caregiver } from './caregiver.entity';
export { CaregiversModule } from './caregivers.module';
export { caregiverChanged, Caregivers } from './caregivers.service';
export { profileIsOpenTo } from './profile-reader';
export { summaryColumns, summaryJson } from './summary';
