import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { map, type Observable } from 'rxjs';
import { routeOf } from './handles';

/** Puts a reply into wire form and drops every field that its contract does not name. */
@Injectable()
export class ReplyInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const route = routeOf(context.getHandler());
    if (route?.produces) return next.handle();
    return next.handle().pipe(map((reply) => route?.response?.encode(reply)));
  }
}
