import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import type { Route } from '@tendnest/shared';
import { routeOf } from './handles';

/** The contracts that this server's controllers handle. */
@Injectable()
export class RouteTableService {
  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner
  ) {}

  list(): Route[] {
    return this.discovery
      .getControllers()
      .flatMap(({ instance }) =>
        this.scanner
          .getAllMethodNames(Object.getPrototypeOf(instance))
          .flatMap((name) => routeOf(instance[name]) ?? [])
      );
  }
}
