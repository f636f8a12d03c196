import { Module } from '@nestjs/common';
import { Couriers } from './couriers';
import { Outbox } from './outbox';

@Module({ providers: [Couriers, Outbox], exports: [Outbox] })
export class OutboxModule {}
