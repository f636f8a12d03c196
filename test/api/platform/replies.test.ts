import { Controller, Module } from '@nestjs/common';
import { Handles } from '@tendnest/server/platform';
import { moneyField } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { stackForFile } from '../../support/stack';

let given;
class Careless {
  priced() {
    return given;
  }
  silent() {
    return given;
  }
}
const contracts = { priced: { response: z.object({ price: moneyField }) }, silent: {} };
for (const [name, contract] of Object.entries(contracts)) {
  const method = Object.getOwnPropertyDescriptor(Careless.prototype, name);
  Handles({ method: 'GET', path: `/${name}`, access: 'public', ...contract })(
    Careless.prototype,
    name,
    method
  );
}
Controller()(Careless);
function CarelessModule() {}
Module({ controllers: [Careless] })(CarelessModule);

const stack = await stackForFile({ modules: [CarelessModule], settings: { LOG_LEVEL: 'silent' } });

async function sent(path, reply) {
  given = reply;
  const response = await stack.nobody.fetch(path);
  return [response.status, await response.text()];
}

test('nothing leaves the server that its contract does not name', async () => {
  expect(await sent('/priced', { price: 6000, secret: 1 })).toEqual([200, '{"price":"60.00"}']);
  expect(await sent('/silent', { secret: 1 })).toEqual([204, '']);
  expect(await sent('/priced', { price: { secret: 1 } })).toEqual([
    500,
    expect.stringContaining('server_fault'),
  ]);
});
