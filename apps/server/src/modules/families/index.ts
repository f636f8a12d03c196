export { FamiliesModule } from './families.module';
export { dependantLeaving, dependantListJson } from './families.service';
export { ClientProfile } from './client-profile.entity';
export { Dependant } from './dependant.entity';
