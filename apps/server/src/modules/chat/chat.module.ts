import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { MediaModule } from '#modules/media';
import { ChatController } from './chat.controller';
import { ContactUpdatesService } from './contact-updates.service';
import { Message } from './message.entity';
import { MessagesService } from './messages.service';
import { Thread } from './thread.entity';
import { ThreadViews } from './thread.views';

@Module({
  imports: [TypeOrmModule.forFeature([Message, Thread]), AccountsModule, MediaModule],
  controllers: [ChatController],
  providers: [ContactUpdatesService, MessagesService, ThreadViews],
  exports: [MessagesService],
})
export class ChatModule {}
