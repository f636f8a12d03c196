import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, DiscoveryModule } from '@nestjs/core';
import { Clock } from './clock';
import { CurrencyService } from './config/currency.service';
import { Settings } from './config/settings';
import { Connection } from './database/connection';
import { DatabaseService } from './database/database.service';
import { EventsService } from './events.service';
import { AccessGuard } from './http/access.guard';
import { CallersService } from './http/callers.service';
import { ProblemFilter } from './http/problem.filter';
import { RouteTableService } from './http/route-table.service';
import { ServiceController } from './http/service.controller';
import { RateLimitsService } from './limits/rate-limits.service';
import { RequestLimiterService } from './limits/request-limiter.service';
import { Log } from './log';
import { MetricsService } from './metrics.service';
import { OutboxModule } from './outbox/outbox.module';
import { RealtimeService } from './realtime/realtime.service';
import { StorageModule } from './storage/storage.module';
import { BackgroundService } from './timers/background.service';
import { DeadlinesService } from './timers/deadlines.service';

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
      BackgroundService,
      CallersService,
      CurrencyService,
      DatabaseService,
      DeadlinesService,
      EventsService,
      MetricsService,
      RateLimitsService,
      RealtimeService,
      RequestLimiterService,
      RouteTableService,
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
