import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, DiscoveryModule } from '@nestjs/core';
import { Clock } from './clock';
import { Currency } from './config/currency';
import { Settings } from './config/settings';
import { Connection } from './database/connection';
import { Database } from './database/database';
import { DomainEvents } from './events';
import { AccessGuard } from './http/access.guard';
import { Callers } from './http/callers';
import { ProblemFilter } from './http/problem.filter';
import { RouteTable } from './http/route-table';
import { ServiceController } from './http/service.controller';
import { RateLimits } from './limits/rate-limits';
import { RequestLimiter } from './limits/request-limiter';
import { Log } from './log';
import { Metrics } from './metrics';
import { OutboxModule } from './outbox/outbox.module';
import { Realtime } from './realtime/realtime';
import { StorageModule } from './storage/storage.module';
import { Background } from './timers/background';
import { Deadlines } from './timers/deadlines';

interface Surroundings {
  settings: Settings;
  clock: Clock;
  log: Log;
  connection: Connection;
}

@Module({})
export class PlatformModule {
  static around({ settings, clock, log, connection }: Surroundings): DynamicModule {
    const services = [
      { provide: Settings, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: Log, useValue: log },
      { provide: Connection, useValue: connection },
      Background,
      Callers,
      Currency,
      Database,
      Deadlines,
      DomainEvents,
      Metrics,
      RateLimits,
      Realtime,
      RequestLimiter,
      RouteTable,
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [DiscoveryModule, OutboxModule, StorageModule],
      controllers: [ServiceController],
      providers: [
        ...services,
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_FILTER, useClass: ProblemFilter },
      ],
      exports: [...services, OutboxModule, StorageModule],
    };
  }
}
