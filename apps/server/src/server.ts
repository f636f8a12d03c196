import 'reflect-metadata';
import type { ModuleMetadata } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { MINUTE_MS } from '@tendnest/shared';
import {
  addRequestHooks,
  BODY_LIMIT_KB,
  Clock,
  DeadlinesService,
  Log,
  MetricsService,
  PlatformModule,
  RealtimeService,
  serveConsole,
  Settings,
  SetupError,
  shrinkReplies,
  type EmbeddedStore,
} from '#platform';
import { AppModule } from './app.module';

export type TendnestServer = NestFastifyApplication;

/** A program that embeds the server may hand in its own parts. */
export interface ServerParts {
  settings: Settings;
  clock?: Clock;
  log?: Log;
  store?: EmbeddedStore;
  modules?: ModuleMetadata['imports'];
}

/** Opens and migrates the database and readies every service, without listening. */
export async function createServer({
  settings,
  clock = new Clock(),
  log = new Log(settings.values.LOG_LEVEL),
  store,
  modules = [],
}: ServerParts): Promise<TendnestServer> {
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_KB * 1024,
    // Long enough for the largest video on a weak mobile connection.
    requestTimeout: 30 * MINUTE_MS,
    // Ends a request or a download of which no byte has moved for this long.
    connectionTimeout: 2 * MINUTE_MS,
    trustProxy: settings.values.TRUSTED_PROXIES,
    skipMiddie: true,
  });
  const server = await NestFactory.create<TendnestServer>(
    {
      module: AppModule,
      imports: [PlatformModule.forRoot({ settings, clock, log, store }), ...modules],
    },
    adapter,
    { logger: false, abortOnError: false, rawBody: true }
  );
  addRequestHooks(
    adapter.getInstance(),
    clock,
    log,
    server.get(MetricsService),
    server.get(RealtimeService)
  );
  await shrinkReplies(adapter.getInstance());
  serveConsole(adapter.getInstance());
  return server.init();
}

function explainListenFailure(settingNames: string): (error: Error) => never {
  return (error) => {
    throw new SetupError(`${settingNames}: cannot listen there (${error.message})`);
  };
}

/** Starts answering requests and sockets and firing deadlines. Returns the address. */
export async function listen(server: TendnestServer): Promise<string> {
  const { PORT, HOST, METRICS_PORT, METRICS_HOST } = server.get(Settings).values;
  await server.get(RealtimeService).attach(server.getHttpServer());
  if (METRICS_PORT !== undefined) {
    await server
      .get(MetricsService)
      .listen(METRICS_PORT, METRICS_HOST)
      .catch(explainListenFailure('METRICS_HOST, METRICS_PORT'));
  }
  await server.listen(PORT, HOST).catch(explainListenFailure('HOST, PORT'));
  server.get(DeadlinesService).start();
  return server.getUrl();
}
