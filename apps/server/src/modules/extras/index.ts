export { ExtrasModule } from './extras.module';
