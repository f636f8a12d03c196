import { fileURLToPath } from 'node:url';
import send, { type SendOptions } from '@fastify/send';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Refusal } from './refusal';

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

const COMPRESSED = { config: { compressible: true } };

async function sendFile(reply: FastifyReply, path: string, options: SendOptions): Promise<unknown> {
  const { statusCode, headers, stream, type } = await send(reply.request.raw, path, options);
  if (type !== 'file') throw Refusal.notFound('page');
  return reply.code(statusCode).headers(headers).send(stream);
}

/** Serves the operator's console, a single-page app, at /console. */
export function serveConsole(fastify: FastifyInstance): void {
  fastify.get<{ Params: { file: string } }>(
    '/console/assets/:file',
    COMPRESSED,
    ({ params }, reply) =>
      sendFile(reply, encodeURIComponent(params.file), {
        root: `${CONSOLE_BUILD}/assets`,
        immutable: true,
        maxAge: '365d',
      })
  );
  for (const path of ['/console', '/console/*']) {
    fastify.get(path, COMPRESSED, (_, reply) =>
      sendFile(reply.header('content-security-policy', CONSOLE_POLICY), 'index.html', {
        root: CONSOLE_BUILD,
        cacheControl: false,
      })
    );
  }
}
