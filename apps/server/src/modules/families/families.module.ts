import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { PlacesModule } from '#modules/places';
import { FamilyContact } from './care-sheet/family-contact.entity';
import { EmergencyContactsController } from './care-sheet/emergency-contacts.controller';
import { EmergencyContactsService } from './care-sheet/emergency-contacts.service';
import { ClientProfile } from './client-profile.entity';
import { Dependant } from './dependant.entity';
import { FamiliesController } from './families.controller';
import { FamiliesService } from './families.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([ClientProfile, Dependant, FamilyContact]),
    AccountsModule,
    PlacesModule,
  ],
  controllers: [EmergencyContactsController, FamiliesController],
  providers: [EmergencyContactsService, FamiliesService],
  exports: [FamiliesService],
})
export class FamiliesModule {}
