import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { AvailabilityModule } from '#modules/availability';
import { FamiliesModule } from '#modules/families';
import { NotificationsModule } from '#modules/notifications';
import { PaymentsModule } from '#modules/payments';
import { PlacesModule } from '#modules/places';
import { Application } from './applications/application.entity';
import { ApplicationsController } from './applications/applications.controller';
import { ApplicationsService } from './applications/applications.service';
import { JobEditsService } from './job-edits.service';
import { Job } from './job.entity';
import { HeldJobsService } from './lifecycle/held-jobs.service';
import { CalendarFitViews } from './views/calendar-fit.views';
import { CaregiverJobViews } from './views/caregiver-job.views';
import { ClientJobViews } from './views/client-job.views';
import { HiringService } from './applications/hiring.service';
import { JobLifecycleService } from './lifecycle/job-lifecycle.service';
import { JobsController } from './jobs.controller';
import { JobsService } from './jobs.service';
import { JobCleanupService } from './lifecycle/job-cleanup.service';

const shared = [
  CalendarFitViews,
  CaregiverJobViews,
  ClientJobViews,
  HeldJobsService,
  HiringService,
  JobsService,
  JobLifecycleService,
];

@Module({
  imports: [
    TypeOrmModule.forFeature([Application, Job]),
    AccountsModule,
    AvailabilityModule,
    FamiliesModule,
    NotificationsModule,
    PaymentsModule,
    PlacesModule,
  ],
  controllers: [ApplicationsController, JobsController],
  providers: [...shared, ApplicationsService, JobCleanupService, JobEditsService],
  exports: shared,
})
export class JobsModule {}
