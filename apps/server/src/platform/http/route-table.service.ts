import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import type { Route } from '@tendnest/shared';
import { routeOf } from './route-metadata';

export interface BoundRoute {
  route: Route;
  /** Takes the handler's `Call`. */
  handle(call: object): unknown;
}

/** The contracts that this server's controllers handle. */
@Injectable()
export class RouteTableService {
  private found?: BoundRoute[];

  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner
  ) {}

  get bound(): BoundRoute[] {
    return (this.found ??= this.discovery.getControllers().flatMap(({ instance }) =>
      this.scanner.getAllMethodNames(Object.getPrototypeOf(instance)).flatMap((name) => {
        const route = routeOf(instance[name]);
        return route ? { route, handle: (call: object) => instance[name](call) } : [];
      })
    ));
  }

  list(): Route[] {
    return this.bound.map(({ route }) => route);
  }
}
