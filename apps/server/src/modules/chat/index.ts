export { ChatModule } from './chat.module';
export { MessagesService } from './messages.service';
