export { careSheetChanged } from './care-sheet/care-sheet.events';
export { emergencyContactsJson } from './care-sheet/emergency-contact.sql';
export { FamiliesModule } from './families.module';
export { FamiliesService } from './families.service';
export { dependantListAt, dependantOutlinesAt, suitedProofs } from './dependant.sql';
