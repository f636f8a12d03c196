import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

// Relative to the bundle in apps/server/dist, in the repository and the installed package alike.
const CONSOLE_BUILD = fileURLToPath(new URL('../../console/dist', import.meta.url));

const CONSOLE_POLICY = [
  "default-src 'self'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob:",
  'frame-src blob:',
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the operator's console, a single-page app, at /console. */
export async function serveConsole(fastify: FastifyInstance): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: `${CONSOLE_BUILD}/assets`,
    prefix: '/console/assets/',
    immutable: true,
    maxAge: '365d',
  });
  for (const path of ['/console', '/console/*']) {
    fastify.get(path, (_, reply) =>
      reply
        .header('content-security-policy', CONSOLE_POLICY)
        .sendFile('index.html', CONSOLE_BUILD, { cacheControl: false })
    );
  }
}
