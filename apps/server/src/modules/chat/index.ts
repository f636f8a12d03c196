export { ChatModule } from './chat.module';
export { Message } from './message.entity';
export { Messaging } from './messaging';
