import { Module } from '@nestjs/common';
import { SendersService } from './senders.service';
import { OutboxService } from './outbox.service';

@Module({ providers: [SendersService, OutboxService], exports: [OutboxService] })
export class OutboxModule {}
