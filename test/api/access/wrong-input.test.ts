import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { stackForFile } from '../../support/stack';
import { endpointsOf, leastHarmfulFirst } from './endpoints';
import { accessRows } from './row';
import { buildWorld } from './world';

const SEED = Number(process.env.SEED ?? 8);
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const ANYWHERE = [null, true, '', [], {}, [[null]], -1, 'x', 'a\0b', '\ud800', '{"a":', NIL_ID];
const NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324];
const TEXTS = ['%_\\\'"; --', 'a\0b', '🙂'.repeat(300), '999999999999.99', '-0', '\u0301'];
const DAYS = ['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31'];
const INSTANTS = [
  ...DAYS.map((day) => `${day}T23:59:59Z`),
  '2027-03-14T02:30',
  '2027-03-14T25:00:00+99:00',
];
const CURSORS = [
  '!',
  ...[NIL_ID, 2 ** 40, 1e308, -1.5, 'a\0b', '0000-00-00T00:00:00Z'].flatMap((part) =>
    [part, [part, NIL_ID], [part, part, NIL_ID]].map(asCursor)
  ),
];

const stack = await stackForFile();
const world = await buildWorld(stack);
const rows = await accessRows(world);

/** Each field of a JSON schema, at any depth, with the wrong values that suit its kind. */
function fieldsOf(schema, path) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => fieldsOf(variant, path));
  const inner = Object.entries(schema.properties ?? (schema.items ? [schema.items] : {}));
  return [
    { path, suited: suitedTo(schema, path.at(-1)) },
    ...inner.flatMap(([key, part]) => fieldsOf(part, [...path, key])),
  ];
}

function suitedTo({ type, format, enum: choices }, name) {
  if (name === 'cursor') return CURSORS;
  if (format === 'date') return DAYS;
  if (format === 'date-time' || ['start', 'end'].includes(name)) return INSTANTS;
  if (format === 'uuid') return [NIL_ID];
  if (type === 'string' && !choices) return TEXTS;
  return ['number', 'integer'].includes(type) ? NUMBERS : [];
}

function replaced(whole, [key, ...deeper], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) || key === '0' ? [...(whole ?? [])] : { ...whole };
  return Object.assign(copy, { [key]: replaced(whole?.[key], deeper, value) });
}

function wrongRequests(contract, request) {
  return ['params', 'query', 'body']
    .filter((part) => contract[part])
    .flatMap((part) => fieldsOf(z.toJSONSchema(contract[part], { io: 'input' }), [part]))
    .flatMap(({ path, suited }, index) => {
      const drawn = fc.sample(fc.constantFrom(...ANYWHERE), { seed: SEED + index, numRuns: 2 });
      // An address cannot carry half a character.
      const sendable = drawn.filter((value) => path[0] === 'body' || value !== '\ud800');
      return [...suited, ...sendable].map((value) => replaced(request, path, value));
    });
}

const takingInput = leastHarmfulFirst(endpointsOf(stack)).filter(
  ({ contract }) => contract.params ?? contract.query ?? contract.body
);

test.each(takingInput)(
  'wrong input to $name never gives a 500',
  async ({ name, contract, send }) => {
    const { roles = [], request } = rows[name];
    const callers = { ...world.owners, operator: world.operator };
    const caller = callers[roles.find((role) => role in callers)] ?? stack.nobody;
    const faults = [];
    for (const wrong of wrongRequests(contract, request)) {
      if (!((await send(caller, wrong)).status < 500)) faults.push(JSON.stringify(wrong));
    }
    expect(faults).toEqual([]);
  }
);
