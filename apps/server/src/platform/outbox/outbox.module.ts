import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { OutgoingMessage } from './outgoing-message.entity';
import { SendersService } from './senders.service';
import { OutboxService } from './outbox.service';

@Module({
  imports: [TypeOrmModule.forFeature([OutgoingMessage])],
  providers: [SendersService, OutboxService],
  exports: [OutboxService],
})
export class OutboxModule {}
