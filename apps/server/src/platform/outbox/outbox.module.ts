import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AbandonedMessage } from './abandoned-message.entity';
import { DeliveryFaultsService } from './delivery-faults.service';
import { OutboxController } from './outbox.controller';
import { OutgoingMessage } from './outgoing-message.entity';
import { SendersService } from './senders.service';
import { OutboxService } from './outbox.service';

@Module({
  imports: [TypeOrmModule.forFeature([AbandonedMessage, OutgoingMessage])],
  controllers: [OutboxController],
  providers: [DeliveryFaultsService, SendersService, OutboxService],
  exports: [OutboxService],
})
export class OutboxModule {}
