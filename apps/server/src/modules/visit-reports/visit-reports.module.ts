import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { BookingsModule } from '#modules/bookings';
import { MediaModule } from '#modules/media';
import { VisitReportErasureService } from './visit-report-erasure.service';
import { VisitReport } from './visit-report.entity';
import { VisitReportViews } from './visit-report.views';
import { VisitReportsController } from './visit-reports.controller';
import { VisitReportsService } from './visit-reports.service';

@Module({
  imports: [TypeOrmModule.forFeature([VisitReport]), AccountsModule, BookingsModule, MediaModule],
  controllers: [VisitReportsController],
  providers: [VisitReportErasureService, VisitReportViews, VisitReportsService],
})
export class VisitReportsModule {}
