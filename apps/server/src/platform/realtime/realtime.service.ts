import type { Server as HttpServer } from 'node:http';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import {
  ANY_MEMBER,
  type SocketAnswer,
  type SocketEvent,
  type SocketRequest,
} from '@tendnest/shared';
import pg from 'pg';
import { Server, type Socket } from 'socket.io';
import type { z } from 'zod';
import { Settings } from '../config/settings';
import type { Tx } from '../database/database.service';
import { CallersService, requireRole, type Caller } from '../http/callers.service';
import { asRefusal } from '../http/problem.filter';
import { BODY_LIMIT_KB, readInput } from '../http/read-input';
import { RequestLimiterService } from '../limits/request-limiter.service';
import { Log } from '../log';
import { BackgroundService } from '../timers/background.service';

type Respond = (caller: Caller, sent: unknown) => Promise<unknown>;

/** Each member's sockets, on whichever server they are connected. */
@Injectable()
export class RealtimeService implements BeforeApplicationShutdown, OnApplicationShutdown {
  private readonly responders = new Map<SocketRequest, Respond>();
  private sockets?: Server;
  private relay?: pg.Pool;

  constructor(
    private readonly settings: Settings,
    private readonly callers: CallersService,
    private readonly limiter: RequestLimiterService,
    private readonly background: BackgroundService,
    private readonly log: Log
  ) {}

  get requests(): SocketRequest[] {
    return [...this.responders.keys()];
  }

  /** Tells these members once the transaction has committed. */
  send<Payload extends z.ZodType>(
    tx: Tx,
    memberIds: string[],
    event: SocketEvent<Payload>,
    payload: z.output<Payload>
  ): void {
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (memberIds.length === 0) return;
    const wire = event.payload.encode(payload);
    tx.afterCommit(() => this.sockets?.to(memberIds).emit(event.name, wire));
  }

  /** Closes the sockets of a member, or of one sign-in, once the transaction has committed. */
  disconnect(tx: Tx, memberOrLoginId: string): void {
    tx.afterCommit(() => this.sockets?.in(memberOrLoginId).disconnectSockets(true));
  }

  answer<Body extends z.ZodType, Response extends z.ZodType>(
    request: SocketRequest<Body, Response>,
    handle: (caller: Caller, body: z.output<Body>) => Promise<z.output<Response>>
  ): void {
    this.responders.set(request, async (caller, sent) =>
      request.response.encode(await handle(caller, readInput(request.body, sent)))
    );
  }

  async attach(http: HttpServer): Promise<void> {
    // WebSocket only: long polling would need sticky sessions in front of several servers.
    this.sockets = new Server(http, {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: BODY_LIMIT_KB * 1024,
    });
    const connectionString = this.settings.values.DATABASE_URL;
    if (connectionString) await this.relayBetweenServers(this.sockets, connectionString);
    this.sockets.use((socket, next) => {
      this.admit(socket).then(
        () => next(),
        (error: unknown) => {
          const { message, status, problem } = asRefusal(error, this.log);
          next(Object.assign(new Error(message), { data: { status, problem } }));
        }
      );
    });
  }

  beforeApplicationShutdown(): void {
    // Dropping the transport, unlike a disconnect, makes phones reconnect to another server.
    this.sockets?.engine.close();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.background.settled();
    await this.sockets?.close();
    await this.relay?.end();
  }

  private async relayBetweenServers(sockets: Server, connectionString: string): Promise<void> {
    const errorHandler = (error: Error): void =>
      this.log.warn('socket relay interrupted', { cause: error.message });
    // One connection listens and one publishes, which keeps this server's events in order.
    this.relay = new pg.Pool({ connectionString, max: 2, connectionTimeoutMillis: 10_000 });
    this.relay
      .on('error', errorHandler)
      .on('connect', (client) => client.on('error', errorHandler));
    sockets.adapter(createAdapter(this.relay, { errorHandler }));
    // Until its LISTEN is through, the adapter misses events and cannot be closed.
    await new Promise<void>((listening) =>
      this.relay?.on('connect', (client) =>
        client.once('drain', () => client.listenerCount('notification') > 0 && listening())
      )
    );
  }

  private async identify(socket: Socket, roles: SocketRequest['access']): Promise<Caller> {
    const caller = requireRole(await this.callers.identify(socket.handshake.auth.token), roles);
    this.limiter.admit(caller.id);
    return caller;
  }

  private async admit(socket: Socket): Promise<void> {
    const caller = await this.identify(socket, ANY_MEMBER);
    await socket.join([caller.id, caller.loginId]);
    for (const [request, respond] of this.responders) {
      socket.on(request.name, (sent: unknown, acknowledge: unknown) =>
        this.background.run(request.name, async () => {
          const answer = await this.answerTo(socket, request, (asker) => respond(asker, sent));
          if (typeof acknowledge === 'function') acknowledge(answer);
        })
      );
    }
  }

  private async answerTo(
    socket: Socket,
    { access }: SocketRequest,
    respond: (caller: Caller) => Promise<unknown>
  ): Promise<SocketAnswer<unknown>> {
    try {
      return { ok: true, reply: await respond(await this.identify(socket, access)) };
    } catch (error) {
      const { status, problem } = asRefusal(error, this.log);
      return { ok: false, status, problem };
    }
  }
}
