import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { MediaModule } from '#modules/media';
import { NotificationsModule } from '#modules/notifications';
import { ChatNoticesService } from './chat-notices.service';
import { ChatController } from './chat.controller';
import { ContactUpdatesService } from './contact-updates.service';
import { Message } from './message.entity';
import { MessagesService } from './messages.service';
import { ThreadOpenerService } from './thread-opener.service';
import { Thread } from './thread.entity';
import { ThreadViews } from './thread.views';
import { UnreadChat } from './unread-chat.entity';

@Module({
  imports: [
    TypeOrmModule.forFeature([Message, Thread, UnreadChat]),
    AccountsModule,
    MediaModule,
    NotificationsModule,
  ],
  controllers: [ChatController],
  providers: [
    ChatNoticesService,
    ContactUpdatesService,
    MessagesService,
    ThreadOpenerService,
    ThreadViews,
  ],
  exports: [MessagesService],
})
export class ChatModule {}
