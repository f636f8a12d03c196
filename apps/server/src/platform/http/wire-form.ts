import { z } from 'zod';

type Convert = (value: never) => unknown;

function plain(type: 'string' | 'number' | 'boolean', field: string): Convert {
  return (value) => {
    if (typeof value !== type) throw new TypeError(`The reply's ${field} is not a ${type}`);
    return value;
  };
}

function byTag({ options, def }: z.ZodDiscriminatedUnion, field: string): Convert {
  const known = new Map<unknown, Convert>();
  function learn(tag: unknown): Convert {
    const option = options.find(
      (each) => each instanceof z.ZodObject && each.shape[def.discriminator].safeParse(tag).success
    );
    if (!option) throw new TypeError(`The reply's ${field} is of no known ${def.discriminator}`);
    const convert = wireForm(option, field);
    known.set(tag, convert);
    return convert;
  }
  return (value) => (known.get(value[def.discriminator]) ?? learn(value[def.discriminator]))(value);
}

/**
 * Does what `schema.encode` does, dropping every field that the schema does not name. It checks only
 * the type of the server's own strings and numbers, which makes it several times faster on a list.
 */
export function wireForm(schema: z.core.$ZodType, field = 'body'): Convert {
  if (schema instanceof z.ZodString || schema instanceof z.ZodStringFormat)
    return plain('string', field);
  if (schema instanceof z.ZodEnum) return plain('string', field);
  if (schema instanceof z.ZodNumber) return plain('number', field);
  if (schema instanceof z.ZodBoolean) return plain('boolean', field);
  if (schema instanceof z.ZodNullable) {
    const inner = wireForm(schema.unwrap(), field);
    return (value) => (value === null ? null : inner(value));
  }
  if (schema instanceof z.ZodOptional) {
    const inner = wireForm(schema.unwrap(), field);
    return (value) => (value === undefined ? undefined : inner(value));
  }
  // A default is for whoever reads the reply.
  if (schema instanceof z.ZodDefault) return wireForm(schema.unwrap(), field);
  if (schema instanceof z.ZodRecord && schema.keyType instanceof z.ZodEnum) {
    const [named, item] = [new Set(schema.keyType.options), wireForm(schema.valueType, field)];
    return (record: Record<string, never>) => {
      const entries = Object.entries(record).filter(([key]) => named.has(key));
      return Object.fromEntries(entries.map(([key, value]) => [key, item(value)]));
    };
  }
  if (schema instanceof z.ZodArray) {
    const item = wireForm(schema.element, field);
    return (items: never[]) => items.map((one) => item(one));
  }
  if (schema instanceof z.ZodObject && !schema.def.catchall) {
    const fields = Object.entries(schema.shape).map(([name, inner]) => ({
      name,
      convert: wireForm(inner, name),
    }));
    return (value: Record<string, unknown>) => {
      const wire: Record<string, unknown> = {};
      for (const { name, convert } of fields) wire[name] = convert(value[name] as never);
      return wire;
    };
  }
  if (schema instanceof z.ZodDiscriminatedUnion) return byTag(schema, field);
  if (schema instanceof z.ZodCodec) {
    const inner =
      schema.out instanceof z.ZodDate ? (date: Date) => date : wireForm(schema.out, field);
    return (value) => schema.def.reverseTransform(inner(value), { value, issues: [] });
  }
  return (value) => z.encode(schema, value);
}
