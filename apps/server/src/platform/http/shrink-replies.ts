import compress from '@fastify/compress';
import etag from '@fastify/etag';
import { runsOncePerKey, type Route } from '@tendnest/shared';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    compressible?: boolean;
  }
}

/**
 * The length of a compressed reply can betray a secret in it (BREACH). Tokens and links come from
 * public or `repeatable` writes and from pages, so those go as they are, like files and exports.
 */
export function isCompressible(route: Route): boolean {
  return route.response !== undefined && (route.method === 'GET' || runsOncePerKey(route));
}

/** Answers 304 to a read that has not changed, and compresses for those who ask. */
export async function shrinkReplies(fastify: FastifyInstance): Promise<void> {
  // The plugin would also turn a write's answer or a refusal into a 304, and leave a file open.
  fastify.addHook('onSend', ({ method, headers }, { statusCode }, payload, done) => {
    const isRead = (method === 'GET' || method === 'HEAD') && statusCode === 200;
    if (!isRead || typeof payload !== 'string') delete headers['if-none-match'];
    done();
  });
  // Weak, since the compressed and the plain reply share it.
  await fastify.register(etag, { weak: true });

  fastify.addHook('onRoute', (route) => {
    if (!route.config?.compressible) route.compress = false;
  });
  await fastify.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    threshold: 1024,
    // Below this, the thread pool costs more than the work, and photos and passwords queue there.
    syncThreshold: 64 * 1024,
    globalDecompression: false,
  });
}
