import { SERVER_TIME_HEADER, type Route } from '@tendnest/shared';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import type { Log } from '../log';
import type { MetricsService } from '../metrics.service';
import { announceWrites } from '../realtime/announce-writes';
import type { RealtimeService } from '../realtime/realtime.service';
import type { IdentifiedRequest } from './handles';
import { wireForm } from './wire-form';

/** A route that serves a page or a cacheable file replaces these. */
const STRICT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const wireForms = new Map<Route, ReturnType<typeof wireForm>>();

export function inWireForm(contract: Route | undefined, reply: never): unknown {
  if (!contract?.response) return null;
  const convert = wireForms.get(contract) ?? wireForm(contract.response);
  wireForms.set(contract, convert);
  return convert(reply);
}

export function addRequestHooks(
  fastify: FastifyInstance,
  clock: Clock,
  log: Log,
  metrics: MetricsService,
  realtime: RealtimeService
): void {
  fastify.decorateRequest('caller');
  fastify.decorateRequest('contract');
  // A hook, since a Nest interceptor would cost every request a chain of observables.
  fastify.addHook('preSerialization', (request: IdentifiedRequest, reply, payload, done) => {
    if (request.caller?.role === 'operator') {
      reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
    }
    done(null, reply.statusCode < 400 ? inWireForm(request.contract, payload as never) : payload);
  });
  fastify.addHook('onRequest', (_, reply, done) => {
    reply.headers(STRICT_HEADERS);
    done();
  });
  announceWrites(fastify, realtime);
  fastify.addHook('onResponse', (request: IdentifiedRequest, reply, done) => {
    // The pattern, not the address: addresses hold one-time tokens and what people searched for.
    const route = `${request.method} ${request.routeOptions.url ?? '(unknown)'}`;
    const status = reply.statusCode;
    metrics.observeRequest(route, status, reply.elapsedTime);
    log.info('request', {
      route,
      status,
      ms: Math.round(reply.elapsedTime),
      caller: request.caller?.id,
    });
    done();
  });
}
