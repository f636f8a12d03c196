import { setTimeout as pause } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { SECOND_MS } from '@tendnest/shared';
import type { z } from 'zod';
import { Log, Settings } from '#platform';
import { errorReply } from './hyperswitch-replies';
import { OutcomeUnknown } from './payment-provider';

// Hyperswitch itself waits 30 seconds for the processor.
const REPLY_TIMEOUT_MS = 35 * SECOND_MS;
const PAUSES_WHILE_LOCKED_MS = [100, 400];
const ID_TAKEN = 'HE_01';
const REFUSING_STATUSES = [200, 400, 404, 422];

/** Hyperswitch understood the request and said no. */
export class Rejection {
  constructor(
    readonly code: string,
    readonly message: string
  ) {}
}

type Request = `${'GET' | 'POST' | 'DELETE'} /${string}`;

@Injectable()
export class HyperswitchClientService {
  constructor(
    private readonly settings: Settings,
    private readonly log: Log
  ) {}

  async send<Reply>(
    request: Request,
    shape: z.ZodType<Reply>,
    body?: object,
    pauses = PAUSES_WHILE_LOCKED_MS
  ): Promise<Reply | Rejection> {
    const { status, reply } = await this.exchange(request, body);
    // An error can come with status 200, so the body decides.
    const error = errorReply.safeParse(reply).data?.error;
    if (!error) {
      const read = shape.safeParse(reply);
      if (status === 200 && read.success) return read.data;
      throw new OutcomeUnknown(`The provider's answer (HTTP ${status}) could not be read.`);
    }
    const locked = status === 422 && error.code === 'HE_00';
    if (locked && pauses.length > 0) {
      await pause(pauses[0]);
      return this.send(request, shape, body, pauses.slice(1));
    }
    if (locked || !REFUSING_STATUSES.includes(status)) throw unexpected(error);
    // Only the code: the message can repeat bank details.
    if (body) this.log.warn('payment provider refused', { request, code: error.code });
    return new Rejection(error.code, error.message);
  }

  /** Answers with nothing only when Hyperswitch says that it has no such id. */
  async find<Reply>(request: Request, shape: z.ZodType<Reply>): Promise<Reply | undefined> {
    const reply = await this.send(request, shape);
    return reply instanceof Rejection && reply.code === 'HE_02' ? undefined : accepted(reply);
  }

  private async exchange(
    request: Request,
    body?: object
  ): Promise<{ status: number; reply: unknown }> {
    const { PAYMENTS_URL, PAYMENTS_API_KEY } = this.settings.values;
    if (!PAYMENTS_API_KEY) throw new OutcomeUnknown('Payments are not set up.');
    const [method, path] = request.split(' ');
    try {
      const response = await fetch(`${PAYMENTS_URL}${path}`, {
        method,
        headers: {
          'api-key': PAYMENTS_API_KEY,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
        // A redirect would carry the key to another address.
        redirect: 'error',
        signal: AbortSignal.timeout(REPLY_TIMEOUT_MS),
      });
      return { status: response.status, reply: await response.json() };
    } catch (cause) {
      throw new OutcomeUnknown('The provider did not answer.', { cause });
    }
  }
}

export function unexpected({ code, message }: Rejection): OutcomeUnknown {
  return new OutcomeUnknown(`The provider answered ${code}: ${message}`);
}

export function accepted<Reply>(reply: Reply | Rejection): Reply {
  if (reply instanceof Rejection) throw unexpected(reply);
  return reply;
}

/** A rejection counts as a failure only once a look-up shows that nothing has that id. */
export async function created<Thing>(
  reply: Thing | Rejection,
  find: () => Promise<Thing | undefined>,
  failure: (rejection: Rejection) => Thing
): Promise<Thing> {
  if (!(reply instanceof Rejection)) return reply;
  const existing = await find();
  if (!existing && reply.code === ID_TAKEN) throw unexpected(reply);
  return existing ?? failure(reply);
}
