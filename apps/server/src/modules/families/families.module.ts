import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { PlacesModule } from '#modules/places';
import { FamiliesController } from './families.controller';
import { FamiliesService } from './families.service';

@Module({
  imports: [AccountsModule, PlacesModule],
  controllers: [FamiliesController],
  providers: [FamiliesService],
})
export class FamiliesModule {}
