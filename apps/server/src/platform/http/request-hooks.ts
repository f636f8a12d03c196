import type { FastifyInstance } from 'fastify';
import type { Log } from '../log';
import type { Metrics } from '../metrics';
import type { IdentifiedRequest } from './handles';

/** A route that serves a page or a cacheable file replaces these. */
const STRICT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export function addRequestHooks(fastify: FastifyInstance, log: Log, metrics: Metrics): void {
  fastify.decorateRequest('caller');
  fastify.addHook('onRequest', (_, reply, done) => {
    reply.headers(STRICT_HEADERS);
    done();
  });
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
