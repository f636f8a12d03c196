export { ModerationModule } from './moderation.module';
export { Reports } from './reports.service';
