export { ChatModule } from './chat.module';
export { Messaging } from './messaging';
