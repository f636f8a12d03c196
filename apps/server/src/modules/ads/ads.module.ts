import { Module } from '@nestjs/common';
import { MediaModule } from '#modules/media';
import { OperatorsModule } from '#modules/operators';
import { Ads } from './ads';
import { AdsController } from './ads.controller';

@Module({ imports: [MediaModule, OperatorsModule], controllers: [AdsController], providers: [Ads] })
export class AdsModule {}
