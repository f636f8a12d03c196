import type { Server as HttpServer } from 'node:http';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { ANY_MEMBER, MINUTE_MS, type SocketEvent, type SocketRequest } from '@tendnest/shared';
import { Server, type Socket } from 'socket.io';
import type { z } from 'zod';
import type { Tx } from '../database/database.service';
import { requireRole, type Caller } from '../http/callers.service';
import { asRefusal } from '../http/problem.filter';
import { BODY_LIMIT_KB, readInput } from '../http/read-input';
import { RequestLimiterService } from '../limits/request-limiter.service';
import { TooManyRequests } from '../limits/too-many-requests';
import { Log } from '../log';
import { BackgroundService } from '../timers/background.service';
import { RelayService } from './relay.service';
import { SocketRequestsService } from './socket-requests.service';

const SOCKETS_PER_MEMBER = 50;

type Order = { rooms: string[]; except?: string } & (
  { name: string; payload: unknown } | { disconnect: true }
);

/** Each member's sockets, on whichever server they are connected. */
@Injectable()
export class RealtimeService implements BeforeApplicationShutdown, OnApplicationShutdown {
  private sockets?: Server;

  constructor(
    private readonly relay: RelayService<Order>,
    private readonly socketRequests: SocketRequestsService,
    private readonly limiter: RequestLimiterService,
    private readonly background: BackgroundService,
    private readonly log: Log
  ) {}

  get requests(): SocketRequest[] {
    return [...this.socketRequests.responders.values()].map(({ request }) => request);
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
    this.issue(tx, { rooms: memberIds, name: event.name, payload: event.payload.encode(payload) });
  }

  /** Tells the member's other phones of something that has been committed. */
  sendToOtherLogins<Payload extends z.ZodType>(
    { id, loginId }: Caller,
    { name, payload: schema }: SocketEvent<Payload>,
    payload: z.output<Payload>
  ): void {
    this.spread({ rooms: [id], except: loginId, name, payload: schema.encode(payload) });
  }

  /** Closes the sockets of a member, or of one sign-in, once the transaction has committed. */
  disconnect(tx: Tx, memberOrLoginId: string): void {
    this.issue(tx, { rooms: [memberOrLoginId], disconnect: true });
  }

  answer<Body extends z.ZodType, Response extends z.ZodType>(
    request: SocketRequest<Body, Response>,
    handle: (caller: Caller, body: z.output<Body>) => Promise<z.output<Response>>
  ): void {
    this.socketRequests.responders.set(request.name, {
      request,
      respond: async (caller, sent) =>
        request.response.encode(await handle(caller, readInput(request.body, sent))),
    });
  }

  async attach(http: HttpServer): Promise<void> {
    // WebSocket only: long polling would need sticky sessions in front of several servers.
    this.sockets = new Server(http, {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: BODY_LIMIT_KB * 1024,
      allowRequest: (_, decide) => decide(null, !this.background.stopping.aborted),
    });
    this.sockets.use((socket, next) => {
      this.admit(socket).then(
        () => next(),
        (error: unknown) => {
          const { message, status, problem } = asRefusal(error, this.log);
          next(Object.assign(new Error(message), { data: { status, problem } }));
        }
      );
    });
    await this.relay.start({
      hear: (order) => this.carryOut(order),
      // A phone that reconnects shows its token again, and reads its screen again.
      missed: () => this.sockets?.sockets.sockets.forEach(({ conn }) => conn.close()),
    });
  }

  beforeApplicationShutdown(): void {
    // Dropping the transport, unlike a disconnect, makes phones reconnect to another server.
    this.sockets?.engine.close();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.sockets?.close();
  }

  private issue(tx: Tx, order: Order): void {
    tx.afterCommit(() => this.spread(order));
  }

  private spread(order: Order): void {
    this.carryOut(order);
    this.relay.tell(order);
  }

  private carryOut(order: Order): void {
    const sockets = this.sockets?.to(order.rooms).except(order.except ?? []);
    if ('disconnect' in order) sockets?.disconnectSockets(true);
    else sockets?.emit(order.name, order.payload);
  }

  private async admit(socket: Socket): Promise<void> {
    const { auth, address } = socket.handshake;
    // Counted apart from requests, since a socket's address can be that of the proxy.
    const holder = await this.limiter.admitHolder(auth.token, `socket ${address}`);
    const { id, loginId } = requireRole(holder, ANY_MEMBER);
    if ((socket.nsp.adapter.rooms.get(id)?.size ?? 0) >= SOCKETS_PER_MEMBER) {
      throw new TooManyRequests(`The limit is ${SOCKETS_PER_MEMBER} open connections.`, MINUTE_MS);
    }
    await socket.join([id, loginId]);
    this.socketRequests.serve(socket, id);
  }
}
