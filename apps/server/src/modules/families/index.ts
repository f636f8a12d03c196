export { FamiliesModule } from './families.module';
export { dependantListJson, FamiliesService } from './families.service';
export { ClientProfile } from './client-profile.entity';
export { Dependant } from './dependant.entity';
