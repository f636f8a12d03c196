export { OutboxService, type Outgoing } from './outbox.service';
