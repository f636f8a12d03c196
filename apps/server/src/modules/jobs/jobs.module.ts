import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { AvailabilityModule } from '#modules/availability';
import { NotificationsModule } from '#modules/notifications';
import { PlacesModule } from '#modules/places';
import { ApplicationsController } from './applications.controller';
import { Applications } from './applications.service';
import { CaregiverViews } from './caregiver-views';
import { ClientViews } from './client-views';
import { Hiring } from './hiring';
import { JobStates } from './job-states';
import { JobsController } from './jobs.controller';
import { Jobs } from './jobs.service';
import { MemberChanges } from './member-changes';

@Module({
  imports: [AccountsModule, AvailabilityModule, NotificationsModule, PlacesModule],
  controllers: [ApplicationsController, JobsController],
  providers: [Applications, CaregiverViews, ClientViews, Hiring, Jobs, JobStates, MemberChanges],
  exports: [CaregiverViews, ClientViews, Hiring, Jobs, JobStates],
})
export class JobsModule {}
