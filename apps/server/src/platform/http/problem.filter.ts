import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyError, FastifyReply } from 'fastify';
import { isOutage } from '../database/errors';
import { TooManyRequests } from '../limits/too-many-requests';
import { Log } from '../log';
import { isDiskFull } from '../storage/disk-full';
import { BODY_LIMIT_KB } from './read-input';
import { Refusal } from './refusal';

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return (error as Partial<FastifyError> | undefined)?.statusCode ?? 500;
}

/** What the caller is told. An unexpected error is logged and its details stay on the server. */
export function asRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  const status = statusOf(error);
  if (status === 404) return Refusal.notFound('page');
  if (status === 413) {
    return new Refusal(413, 'too_large', `A request may hold ${BODY_LIMIT_KB} KB at most.`);
  }
  if (status < 500) {
    return new Refusal(status, 'unreadable', "The request's address or body could not be read.");
  }
  if (isDiskFull(error)) {
    log.error('disk full', error);
    return Refusal.unavailable(
      'storage_unavailable',
      "We can't save that just now. Please try again in a few minutes."
    );
  }
  if (isOutage(error)) {
    log.warn('database unavailable', { cause: String(error) });
    return Refusal.unavailable(
      'database_unavailable',
      'Tendnest is unavailable just now. Please try again in a few minutes.'
    );
  }
  log.error('request failed', error);
  return new Refusal(500, 'server_fault', 'Something went wrong on our side. Please try again.');
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const refusal = asRefusal(error, this.log);
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (refusal instanceof TooManyRequests) reply.header('retry-after', refusal.waitSeconds);
    reply.status(refusal.status).type('application/json').send(refusal.problem);
  }
}
