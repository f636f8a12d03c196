import { serviceRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile({ settings: { CURRENCY: 'EUR', MINIMUM_RATE: '12' } });

test('health and readiness need no token, also after restarts in quick succession', async () => {
  expect(await stack.nobody.call(serviceRoutes.health)).toEqual({ status: 'ok' });
  await stack.restart();
  await stack.restart();
  expect(await stack.nobody.call(serviceRoutes.ready)).toEqual({ status: 'ok' });
});

test('the deployment states its currency and minimum rate', async () => {
  expect(await stack.nobody.call(serviceRoutes.deployment)).toMatchObject({
    currency: 'EUR',
    minimumRate: '12.00',
  });
});

test('the OpenAPI document describes money as text', async () => {
  const { paths } = await stack.nobody.call(serviceRoutes.openApi);
  const { schema } = paths['/deployment'].get.responses[200].content['application/json'];
  expect(schema.properties.minimumRate).toEqual({ type: 'string' });
});

test('an unknown address gets the one error shape', async () => {
  const response = await stack.nobody.fetch('/nowhere');
  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({
    code: 'not_found',
    message: "We couldn't find that page.",
  });
});
