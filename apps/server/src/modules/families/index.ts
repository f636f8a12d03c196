export { ClientProfile } from './client-profile.entity';
export { FamiliesModule } from './families.module';
export { dependantLeaving, dependantListJson } from './families.service';
