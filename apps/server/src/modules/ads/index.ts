export { AdsModule } from './ads.module';
