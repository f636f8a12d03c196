import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { AvailabilityModule } from '#modules/availability';
import { FamiliesModule } from '#modules/families';
import { NotificationsModule } from '#modules/notifications';
import { PlacesModule } from '#modules/places';
import { Application } from './applications/application.entity';
import { ApplicationsController } from './applications/applications.controller';
import { ApplicationsService } from './applications/applications.service';
import { Job } from './job.entity';
import { CaregiverJobViews } from './views/caregiver-job.views';
import { ClientJobViews } from './views/client-job.views';
import { HiringService } from './applications/hiring.service';
import { JobLifecycleService } from './lifecycle/job-lifecycle.service';
import { JobsController } from './jobs.controller';
import { JobsService } from './jobs.service';
import { JobCleanupService } from './lifecycle/job-cleanup.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([Application, Job]),
    AccountsModule,
    AvailabilityModule,
    FamiliesModule,
    NotificationsModule,
    PlacesModule,
  ],
  controllers: [ApplicationsController, JobsController],
  providers: [
    ApplicationsService,
    CaregiverJobViews,
    ClientJobViews,
    HiringService,
    JobsService,
    JobLifecycleService,
    JobCleanupService,
  ],
  exports: [CaregiverJobViews, ClientJobViews, HiringService, JobsService, JobLifecycleService],
})
export class JobsModule {}
