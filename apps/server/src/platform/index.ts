export { Clock } from './clock';
export { knownZone } from './known-zone';
export { CurrencyService } from './config/currency.service';
export { Settings } from './config/settings';
export { SetupError } from './config/setup-error';
export { arrayOf } from './database/arrays.sql';
export { Connection } from './database/connection';
export { Cursor } from './database/cursor';
export { DatabaseService, type Tx } from './database/database.service';
export { createEngine, type EmbeddedStore } from './database/embedded';
export { violates } from './database/errors';
export { derivedId, newId } from './database/ids';
export type { Queryable } from './database/queryable';
export { DomainEvent, EventsService } from './events.service';
export { CallersService, newSecretToken, tokenDigest, type Caller } from './http/callers.service';
export { serveConsole } from './http/console-files';
export { Handles, Input, type Call, type Reply } from './http/handles';
export { BODY_LIMIT_KB, readInput } from './http/read-input';
export { publicLink } from './http/public-link';
export { Refusal } from './http/refusal';
export { addRequestHooks } from './http/request-hooks';
export { RouteTableService } from './http/route-table.service';
export { shrinkReplies } from './http/shrink-replies';
export { BACK_TO_APP, formField, sendPage, type WebPage } from './http/web-page';
export { FairQueue } from './limits/fair-queue';
export { IdempotencyService } from './idempotency/idempotency.service';
export { SavedAnswersService } from './idempotency/saved-answers.service';
export { RateLimitsService, type RateLimit } from './limits/rate-limits.service';
export { passwordsBusy, slowHashes } from './limits/slow-hashes';
export { Log } from './log';
export { MetricsService } from './metrics.service';
export * from './outbox';
export { PlatformModule } from './platform.module';
export { RealtimeService } from './realtime/realtime.service';
export {
  meetsLostTime,
  pauseMoney,
  resumeMoney,
  unreconciledTime,
} from './restores/restore-records';
export * from './storage';
export { DiskStore } from './storage/disk-store';
export { BackgroundService } from './timers/background.service';
export { DeadlinesService } from './timers/deadlines.service';
