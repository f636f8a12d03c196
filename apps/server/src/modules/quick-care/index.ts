export { QuickCareModule } from './quick-care.module';
