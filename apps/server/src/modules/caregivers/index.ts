export { CaregiversModule } from './caregivers.module';
