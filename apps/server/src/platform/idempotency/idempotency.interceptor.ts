import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { IDEMPOTENCY_HEADER, idempotencyKeyField, REPLAYED_HEADER } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { z } from 'zod';
import type { IdentifiedRequest } from '../http/handles';
import { readInput } from '../http/read-input';
import { IdempotencyService } from './idempotency.service';

const headerSchema = z.object({ [IDEMPOTENCY_HEADER]: idempotencyKeyField.optional() });

function fieldsOf(schema: z.ZodType | undefined, sent: unknown): Record<string, unknown> {
  return schema ? (readInput(schema, sent) as Record<string, unknown>) : {};
}

/** `Handles` puts this on each write that runs once per key, so that reads pay nothing for it. */
@Injectable()
export class IdempotencyInterceptor implements NestInterceptor {
  constructor(private readonly idempotency: IdempotencyService) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<IdentifiedRequest>();
    const { caller, contract: route } = request;
    if (!caller || !route) return next.handle();
    const header = { [IDEMPOTENCY_HEADER]: request.headers[IDEMPOTENCY_HEADER.toLowerCase()] };
    const params = fieldsOf(route.params, request.params);
    const body = fieldsOf(route.body, request.body);
    const keyInBody = route.keyField && (body[route.keyField] as string | undefined);
    const key = keyInBody ?? readInput(headerSchema, header)[IDEMPOTENCY_HEADER];
    if (!key) return next.handle();
    const write = { caller, route, url: request.url, params, body, key, isKeyInBody: !!keyInBody };
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    const markReplayed = (): void => void reply.header(REPLAYED_HEADER, 'true');
    return from(this.idempotency.once(write, () => lastValueFrom(next.handle()), markReplayed));
  }
}
