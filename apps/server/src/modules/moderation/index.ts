export { ModerationModule } from './moderation.module';
export { ReportsService } from './reports/reports.service';
