import type { z } from 'zod';
import type { Problem } from './problem';
import type { CallerRole } from './route';

/** Something the server tells a signed-in phone. */
export interface SocketEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

/** Something a phone asks over its socket; the acknowledgement carries the answer. */
export interface SocketRequest<
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  access: readonly CallerRole[];
  body: Body;
  response: Response;
}

export type SocketAnswer<Reply> =
  { ok: true; reply: Reply } | { ok: false; status: number; problem: Problem };
