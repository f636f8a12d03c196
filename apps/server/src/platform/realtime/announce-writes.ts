import { writeElsewhereEvent, type Route } from '@tendnest/shared';
import type { FastifyInstance } from 'fastify';
import type { IdentifiedRequest } from '../http/handles';
import type { RealtimeService } from './realtime.service';

function isSignedInWrite({ method, access, repeatable }: Route): boolean {
  return method !== 'GET' && access !== 'public' && repeatable !== 'look-up';
}

/** Tells a member's other phones of each write, so that no handler has to. */
export function announceWrites(fastify: FastifyInstance, realtime: RealtimeService): void {
  // Before the reply leaves, since a write counts even if its caller has hung up.
  fastify.addHook('onSend', ({ caller, contract }: IdentifiedRequest, reply, _, done) => {
    const isWrite = contract && isSignedInWrite(contract);
    if (isWrite && caller && caller.role !== 'operator' && reply.statusCode < 400) {
      realtime.sendToOtherLogins(caller, writeElsewhereEvent, contract);
    }
    done();
  });
}
