export { DisputesModule } from './disputes.module';
export { DisputesService } from './disputes.service';
