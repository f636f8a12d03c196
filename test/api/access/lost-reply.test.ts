import { randomUUID } from 'node:crypto';
import { CAST_PASSWORD } from '@tendnest/dev/cast';
import { IdempotencyService } from '@tendnest/server/platform';
import { isSignedInJsonWrite, runsOncePerKey, writeCheckRoute } from '@tendnest/shared';
import { expect, test, vi } from 'vitest';
import { sendWithKey } from '../../support/keyed-requests';
import { stackForFile } from '../../support/stack';
import { endpointsOf, leastHarmfulFirst } from './endpoints';
import { accessRows } from './row';
import { successes } from './successes';
import { buildWorld } from './world';

const stack = await stackForFile();
const world = await buildWorld(stack);
const rows = await accessRows(world);
const setUps = successes(stack, world);
const writes = leastHarmfulFirst(endpointsOf(stack)).filter(
  ({ contract }) => contract.method && isSignedInJsonWrite(contract)
);
// A set-up may move the clock, which the rows' own requests would not survive.
const keyed = writes
  .filter(({ contract }) => runsOncePerKey(contract))
  .toSorted((a, b) => (a.name in setUps) - (b.name in setUps));

const query = (text) => stack.database.manager.query(text);
const tables = await query(`
  SELECT relname FROM pg_class
  WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND relpersistence = 'p'
    AND relname <> 'saved_writes'`);

async function everythingStored() {
  await stack.settle();
  const digests = tables.map(
    ({ relname }) =>
      `(SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM "${relname}" t) AS "${relname}"`
  );
  return query(`SELECT ${digests.join()}`);
}

async function successfulRequest(name) {
  const { roles, request = {} } = rows[name];
  const callers = { ...world.owners, operator: world.operator };
  const { as, params = request.params, body } = (await setUps[name]?.()) ?? {};
  return {
    as: as ?? callers[roles.find((role) => role in callers)],
    request: { ...request, params, body: body ? { ...request.body, ...body } : request.body },
  };
}

/** The payment moves on by itself once these have answered, and a second answer says so. */
const MOVING_ON = ['POST /sessions/:id/check-out', 'POST /sessions/:id/cancel', 'POST /quick-care'];

/** A second one replaces the first, or is meant to send or try again. */
const MEANT_AGAIN = [
  'POST /me/email/code',
  'POST /me/email/confirmation',
  'POST /me/phone/code',
  'POST /operator/money/concerns/:id/retry',
  'POST /payments/:id/retry',
  'POST /quick-care/:id/hold',
  'POST /reports',
  'POST /sessions/:id/proposals',
];

/** The app and console save a key across a restart only where the contract has `adds`. */
const losesKeyInRestart = (name, { method, adds }) =>
  method === 'POST' && !adds && !MEANT_AGAIN.includes(name);

test.each(keyed)(
  '$name survives a lost reply, and a crash before it',
  async ({ name, contract }) => {
    const { as, request } = await successfulRequest(name);
    const key = randomUUID();
    const send = () => sendWithKey(as, key, contract, request);

    // A crash loses all that the server does after the write's own commit.
    const service = stack.server.get(IdempotencyService);
    const afterCommit = vi.spyOn(service, 'saveLate').mockResolvedValue();
    const first = await send();
    const [lostStep] = afterCommit.mock.calls;
    afterCommit.mockRestore();
    const advice = `Make it succeed in successes.ts: ${JSON.stringify(first.reply)}`;
    expect(first.status, advice).toBeOneOf([200, 204]);
    const stored = await everythingStored();

    if (lostStep) {
      const afterCrash = await send();
      expect(afterCrash.reply?.code ?? afterCrash.status).toBeOneOf([
        'already_saved',
        first.status,
      ]);
      await service.saveLate(...lostStep);
    }
    const second = await send();
    if (MOVING_ON.includes(name))
      expect(second).toMatchObject({ status: 200, reply: { id: first.reply.id } });
    else expect(second).toEqual(first);
    if (as !== world.operator && !MOVING_ON.includes(name)) {
      const outcome = await as.call(writeCheckRoute, { body: { key } });
      expect(outcome).toEqual({ status: 'answered', answer: first.reply });
    }
    if (losesKeyInRestart(name, contract)) await sendWithKey(as, randomUUID(), contract, request);
    expect(await everythingStored(), 'It acted twice. Does it need `adds`?').toEqual(stored);
  }
);

test('what is kept of all those writes holds no password, token or link with a secret', async () => {
  const kept = JSON.stringify(await query('SELECT * FROM saved_writes'));
  expect(kept).toContain('PUT /me/password');
  expect(kept).not.toContain(CAST_PASSWORD);
  const answers = JSON.stringify(await query('SELECT answer FROM saved_writes'));
  expect(answers).not.toMatch(/[a-z]_[\w-]{43}|token|secret|http:/i);
});

test('only look-ups, secrets and the end of a sign-in run afresh with the same key', () => {
  const repeatable = writes.filter(({ contract }) => contract.repeatable).map(({ name }) => name);
  expect(repeatable.sort()).toEqual([
    'POST /auth/sign-out',
    'POST /booking-requests/:id/hold/check',
    'POST /booking-requests/quote',
    'POST /bookings/:id/recheck',
    'POST /card-setups',
    'POST /card-setups/:id/check',
    'POST /me/deletion',
    'POST /me/review-check',
    'POST /me/statement-links',
    'POST /me/write-check',
    'POST /operator/disputes/:id/conversation',
    'POST /operator/reports/:id/conversation',
    'POST /operator/second-factor-keys',
    'POST /operator/sign-out',
    'POST /payments/:id/check',
    'POST /payout-setup-links',
    'POST /places/locate',
    'POST /proposals/:id/recheck',
    'POST /quick-care/:id/hold/check',
    'POST /quick-care/outlook',
    'POST /quotes',
    'POST /reviews/:id/reply-check',
    'POST /sessions/:id/proposals/quote',
    'PUT /me/calendar-feed',
    'PUT /operator/me/second-factor',
  ]);
});
