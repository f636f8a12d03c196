import type { HTTPMethods } from 'fastify';
import { z } from 'zod';
import { ProtocolError } from './errors';
import type { Mishap, Operation } from './mishaps';

interface Incoming {
  id: string;
  query: unknown;
  body: unknown;
  mishap: Mishap | undefined;
}
export type Endpoint = [`${HTTPMethods} /${string}`, Operation, (incoming: Incoming) => object];

export function read<Shape>(schema: z.ZodType<Shape>, body: unknown): Shape {
  const { data, error } = schema.safeParse(body);
  if (error) throw new ProtocolError('invalidBody', z.prettifyError(error));
  return data;
}
