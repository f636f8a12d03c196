export { CaregiversModule } from './caregivers.module';
export { caregiverChanged } from './caregivers.events';
export { CaregiversService } from './caregivers.service';
export { profileIsOpenTo } from './profile.views';
export { summaryJson } from './summary.sql';
export { Caregiver } from './caregiver.entity';
