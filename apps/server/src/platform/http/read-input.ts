import type { z } from 'zod';
import { Refusal } from './refusal';

export const BODY_LIMIT_KB = 256;
const NESTING_LIMIT = 16;
const FIELDS_REPORTED = 20;
const LONE_SURROGATE = /\p{Surrogate}/u;

function assertStorable(value: unknown, path: string[]): void {
  if (path.length > NESTING_LIMIT) {
    throw new Refusal(400, 'too_deep', `A request may nest ${NESTING_LIMIT} levels at most.`);
  }
  if (typeof value === 'string' && (value.includes('\0') || LONE_SURROGATE.test(value))) {
    throw Refusal.invalid({ [path.join('.')]: "This text has a character that can't be saved" });
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, inner] of Object.entries(value)) assertStorable(inner, [...path, key]);
  }
}

/** Turns what a caller sent into the schema's output, or refuses it field by field. */
export function readInput<Schema extends z.ZodType>(
  schema: Schema,
  sent: unknown
): z.output<Schema> {
  assertStorable(sent, []);
  const result = schema.safeParse(sent ?? {});
  if (result.success) return result.data;
  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues.slice(0, FIELDS_REPORTED)) {
    const field = path.join('.');
    if (!fields.has(field)) fields.set(field, message);
  }
  throw Refusal.invalid(Object.fromEntries(fields));
}
