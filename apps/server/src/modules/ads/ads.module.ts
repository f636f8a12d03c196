import { Module } from '@nestjs/common';
import { MediaModule } from '#modules/media';
import { OperatorsModule } from '#modules/operators';
import { AdsService } from './ads.service';
import { AdsController } from './ads.controller';

@Module({
  imports: [MediaModule, OperatorsModule],
  controllers: [AdsController],
  providers: [AdsService],
})
export class AdsModule {}
