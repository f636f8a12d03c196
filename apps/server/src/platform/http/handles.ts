import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  UseInterceptors,
} from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import {
  runsOncePerKey,
  type CallerRole,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@tendnest/shared';
import type { FastifyRequest } from 'fastify';
import { IdempotencyInterceptor } from '../idempotency/idempotency.interceptor';
import type { Caller } from './callers.service';
import { readInput } from './read-input';
import { ROUTE, routeOf } from './route-metadata';
import { isCompressible } from './shrink-replies';

export interface IdentifiedRequest extends FastifyRequest {
  caller?: Caller;
  contract?: Route;
}

/** A handler's validated input. On a public route the caller may be unknown. */
export type Call<R extends Route> = RouteInput<R> & {
  caller: R['access'] extends readonly CallerRole[]
    ? Caller<R['access'][number]>
    : Caller | undefined;
};
export type Reply<R extends Route> = Promise<RouteOutput<R>>;

/** Binds a controller method to its contract: path, access, validation, idempotency and reply. */
export function Handles(route: Route): MethodDecorator {
  return applyDecorators(
    SetMetadata(ROUTE, route),
    RequestMapping({ path: route.path, method: RequestMethod[route.method] }),
    RouteConfig({ compressible: isCompressible(route) }),
    HttpCode(route.response || route.produces ? 200 : 204),
    ...(runsOncePerKey(route) ? [UseInterceptors(IdempotencyInterceptor)] : [])
  );
}

/** Gives a handler its `Call`. */
export const Input = createParamDecorator((_, context) => {
  const route = routeOf(context.getHandler());
  const request = context.switchToHttp().getRequest<IdentifiedRequest>();
  return {
    caller: request.caller,
    params: route?.params && readInput(route.params, request.params),
    query: route?.query && readInput(route.query, request.query),
    body: route?.body && readInput(route.body, request.body),
  };
});
