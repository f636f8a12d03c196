import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { RequestLimiterService } from '../limits/request-limiter.service';
import { requireRole } from './callers.service';
import type { IdentifiedRequest } from './handles';
import { routeOf } from './route-metadata';

/** Admits the roles that a route's contract names. A handler with no contract admits nobody. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly limiter: RequestLimiterService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<IdentifiedRequest>();
    request.contract = routeOf(context.getHandler());
    const access = request.contract?.access ?? [];
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await this.limiter.admitHolder(token, request.ip);
    if (access !== 'public') requireRole(request.caller, access);
    return true;
  }
}
