export { FamilyRecordsModule } from './family-records.module';
