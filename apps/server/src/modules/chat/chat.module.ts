import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { MediaModule } from '#modules/media';
import { ChatController } from './chat.controller';
import { Messaging } from './messaging';
import { ThreadViews } from './thread-views';

@Module({
  imports: [AccountsModule, MediaModule],
  controllers: [ChatController],
  providers: [Messaging, ThreadViews],
  exports: [Messaging],
})
export class ChatModule {}
