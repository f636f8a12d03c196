export { AdsModule } from './ads.module';
export { Ad } from './ad.entity';
