import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, DiscoveryModule } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Clock } from './clock';
import { CurrencyService } from './config/currency.service';
import { Settings } from './config/settings';
import { DatabaseModule } from './database/database.module';
import { DatabaseService } from './database/database.service';
import type { EmbeddedStore } from './database/embedded';
import { EventsService } from './events.service';
import { AccessGuard } from './http/access.guard';
import { CallersService } from './http/callers.service';
import { OpenConnectionsService } from './http/open-connections.service';
import { ProblemFilter } from './http/problem.filter';
import { RouteTableService } from './http/route-table.service';
import { ServiceController } from './http/service.controller';
import { IdempotencyModule } from './idempotency/idempotency.module';
import { RateLimitsService } from './limits/rate-limits.service';
import { RequestLimiterService } from './limits/request-limiter.service';
import { SpentAllowance } from './limits/spent-allowance.entity';
import { Log } from './log';
import { MetricsService } from './metrics.service';
import { OutboxModule } from './outbox/outbox.module';
import { RealtimeService } from './realtime/realtime.service';
import { RelayService } from './realtime/relay.service';
import { SocketRequestsService } from './realtime/socket-requests.service';
import { Restore } from './restores/restore.entity';
import { StorageModule } from './storage/storage.module';
import { BackgroundService } from './timers/background.service';
import { DeadlinesService } from './timers/deadlines.service';

interface PlatformOptions {
  settings: Settings;
  clock: Clock;
  log: Log;
  store?: EmbeddedStore;
}

@Module({})
export class PlatformModule {
  static forRoot({ settings, clock, log, store }: PlatformOptions): DynamicModule {
    const services = [
      { provide: Settings, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: Log, useValue: log },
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
      imports: [
        DatabaseModule.forRoot(settings, log, store),
        TypeOrmModule.forFeature([Restore, SpentAllowance]),
        DiscoveryModule,
        IdempotencyModule,
        OutboxModule,
        StorageModule,
      ],
      controllers: [ServiceController],
      providers: [
        ...services,
        OpenConnectionsService,
        RelayService,
        SocketRequestsService,
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_FILTER, useClass: ProblemFilter },
      ],
      exports: [...services, OutboxModule, StorageModule],
    };
  }
}
