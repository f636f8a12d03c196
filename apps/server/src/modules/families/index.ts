export { FamiliesModule } from './families.module';
export { FamiliesService } from './families.service';
export { dependantListAt, dependantOutlinesAt, suitedProofs } from './dependant.sql';
export { ClientProfile } from './client-profile.entity';
export { Dependant } from './dependant.entity';
