import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { SECOND_MS } from '@tendnest/shared';
import { Settings } from '../config/settings';
import { Log } from '../log';

/** Cuts off the callers who would keep a stopping server waiting. */
@Injectable()
export class OpenConnectionsService
  implements OnModuleInit, OnModuleDestroy, OnApplicationShutdown
{
  /** Node's `closeAllConnections` would leave out the WebSockets. */
  private readonly sockets = new Set<Socket>();
  private grace?: NodeJS.Timeout;

  constructor(
    private readonly host: HttpAdapterHost,
    private readonly settings: Settings,
    private readonly log: Log
  ) {}

  onModuleInit(): void {
    const http: Server = this.host.httpAdapter.getHttpServer();
    http.on('connection', (socket) =>
      this.sockets.add(socket.once('close', () => this.sockets.delete(socket)))
    );
  }

  onModuleDestroy(): void {
    this.grace = setTimeout(() => {
      this.log.warn('connections cut off', { count: this.sockets.size });
      for (const socket of this.sockets) socket.destroy();
    }, this.settings.values.SHUTDOWN_GRACE_SECONDS * SECOND_MS);
  }

  onApplicationShutdown(): void {
    clearTimeout(this.grace);
  }
}
