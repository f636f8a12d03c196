import { Injectable } from '@nestjs/common';
import { SECOND_MS, type SocketAnswer, type SocketRequest } from '@tendnest/shared';
import type { Socket } from 'socket.io';
import { Settings } from '../config/settings';
import { CallersService, requireRole, type Caller } from '../http/callers.service';
import { asRefusal } from '../http/problem.filter';
import { Refusal } from '../http/refusal';
import { FairQueue } from '../limits/fair-queue';
import { RequestLimiterService } from '../limits/request-limiter.service';
import { TooManyRequests } from '../limits/too-many-requests';
import { Log } from '../log';
import { BackgroundService } from '../timers/background.service';

/** How many requests a socket may have unanswered, or be refused in a row for asking too often. */
const FLOOD = 100;

interface Responder {
  request: SocketRequest;
  respond(caller: Caller, sent: unknown): Promise<unknown>;
}

/** Answers what sockets ask: one request of each member at a time, and the members in turn. */
@Injectable()
export class SocketRequestsService {
  readonly responders = new Map<unknown, Responder>();
  private readonly queue: FairQueue;

  constructor(
    settings: Settings,
    private readonly callers: CallersService,
    private readonly limiter: RequestLimiterService,
    private readonly background: BackgroundService,
    private readonly log: Log
  ) {
    this.queue = new FairQueue({
      running: Math.ceil(settings.values.DATABASE_POOL_SIZE / 2),
      runningEach: 1,
      waiting: 10 * FLOOD,
      refusal: () => new TooManyRequests('Too many messages are waiting.', SECOND_MS),
    });
  }

  serve(socket: Socket, memberId: string): void {
    let unanswered = 0;
    let refusedInARow = 0;
    const flood = new AbortController();
    socket.onAny((name: unknown, sent: unknown, acknowledge: unknown) => {
      if (flood.signal.aborted) return;
      if (unanswered + refusedInARow >= FLOOD) {
        flood.abort(new TooManyRequests('Too many messages came at once.', SECOND_MS));
        this.log.warn('socket flooded', { caller: memberId });
        return void socket.disconnect(true);
      }
      unanswered += 1;
      this.background.run('socket request', async () => {
        const answer = await this.answerInTurn(memberId, () => {
          flood.signal.throwIfAborted();
          return this.respond(socket, name, sent);
        });
        unanswered -= 1;
        refusedInARow = !answer.ok && answer.status === 429 ? refusedInARow + 1 : 0;
        if (typeof acknowledge === 'function') acknowledge(answer);
      });
    });
  }

  private async answerInTurn(
    memberId: string,
    respond: () => Promise<unknown>
  ): Promise<SocketAnswer<unknown>> {
    try {
      this.limiter.admit(memberId);
      return { ok: true, reply: await this.queue.run(memberId, respond) };
    } catch (error) {
      const { status, problem } = asRefusal(error, this.log);
      return { ok: false, status, problem };
    }
  }

  private async respond({ handshake }: Socket, name: unknown, sent: unknown): Promise<unknown> {
    const responder = this.responders.get(name);
    if (!responder) throw Refusal.notFound('request');
    const caller = await this.callers.identify(handshake.auth.token);
    return responder.respond(requireRole(caller, responder.request.access), sent);
  }
}
