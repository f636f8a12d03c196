export { AdsModule } from './ads.module';
export { Ad } from './ad.entity';
export { AdsService } from './ads.service';
