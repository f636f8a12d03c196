import { careTypeField, idField, instantField, moneyField, pageOf } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { wireForm } from './wire-form';

const schema = pageOf(
  z.object({
    id: idField,
    care: z.array(careTypeField),
    paid: z.object({ at: instantField, amount: moneyField, late: z.boolean() }).nullable(),
    rates: z.partialRecord(careTypeField, moneyField).default({}),
    tip: moneyField.optional(),
    about: z.discriminatedUnion('type', [
      z.object({ type: z.enum(['fee', 'tip']), amount: moneyField }),
      z.object({ type: z.literal('nothing') }),
    ]),
    either: z.union([z.object({ count: z.int() }), z.literal('none')]).optional(),
  })
);

const withSecret = (fields) => fc.record({ ...fields, secret: fc.string() });
const replies = withSecret({
  nextCursor: fc.option(fc.string()),
  items: fc.array(
    withSecret({
      id: fc.uuid({ version: 7 }),
      care: fc.subarray(['nanny', 'pet']),
      paid: fc.option(
        withSecret({
          at: fc.nat().map((time) => new Date(time * 1000)),
          amount: fc.nat(),
          late: fc.boolean(),
        })
      ),
      rates: fc.dictionary(fc.constantFrom('nanny', 'pet'), fc.nat()),
      tip: fc.option(fc.nat(), { nil: undefined }),
      about: withSecret({ type: fc.constantFrom('fee', 'tip', 'nothing'), amount: fc.nat() }),
      either: fc.oneof(withSecret({ count: fc.nat() }), fc.constantFrom('none', undefined)),
    })
  ),
});

test('gives what zod would, with every unnamed field dropped', () => {
  fc.assert(
    fc.property(
      replies,
      (reply) => void expect(wireForm(schema)(reply)).toEqual(schema.encode(reply))
    ),
    { seed: 8 }
  );
});

test('drops the keys of a record that its schema does not name', () => {
  const rates = z.partialRecord(careTypeField, moneyField);
  expect(wireForm(rates)({ pet: 1250, secret: 1 })).toEqual({ pet: '12.50' });
});

test('refuses a missing field, and a row where text was promised', () => {
  expect(() => wireForm(schema)({ items: [] })).toThrow('nextCursor is not a string');
  expect(() => wireForm(schema)({ items: [], nextCursor: { email: 'a@b.c' } })).toThrow(TypeError);
});
