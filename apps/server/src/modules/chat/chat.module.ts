import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { MediaModule } from '#modules/media';
import { ChatController } from './chat.controller';
import { MessagesService } from './messages.service';
import { ThreadViews } from './thread.views';

@Module({
  imports: [AccountsModule, MediaModule],
  controllers: [ChatController],
  providers: [MessagesService, ThreadViews],
  exports: [MessagesService],
})
export class ChatModule {}
