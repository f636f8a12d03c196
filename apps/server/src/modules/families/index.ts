export { FamiliesModule } from './families.module';
export { dependantLeaving, dependantListJson } from './families.service';
