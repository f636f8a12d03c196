export { DisputesModule } from './disputes.module';
export { Disputes } from './disputes';
