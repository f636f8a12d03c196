export { VisitReportsModule } from './visit-reports.module';
