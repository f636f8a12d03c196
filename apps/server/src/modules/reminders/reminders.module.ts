import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BookingsModule } from '#modules/bookings';
import { MatchingModule } from '#modules/matching';
import { NotificationsModule } from '#modules/notifications';
import { JobDigest } from './job-digest.entity';
import { JobDigestsService } from './job-digests.service';
import { SessionReminder } from './session-reminder.entity';
import { SessionRemindersService } from './session-reminders.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([JobDigest, SessionReminder]),
    BookingsModule,
    MatchingModule,
    NotificationsModule,
  ],
  providers: [JobDigestsService, SessionRemindersService],
})
export class RemindersModule {}
