export { Caregiver } from './caregiver.entity';
export { CaregiversModule } from './caregivers.module';
export { caregiverChanged, Caregivers } from './caregivers.service';
export { summaryColumns, summaryJson } from './summary';
