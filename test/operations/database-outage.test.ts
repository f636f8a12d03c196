import { newMember } from '@tendnest/dev/cast';
import { freePort } from '@tendnest/dev/ports';
import { cableTo } from '@tendnest/dev/postgres';
import { meRoutes } from '@tendnest/shared';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase, scratchFolder, serve } from '../support/command';

test('without its database the server answers 503, gives metrics and signs nobody out', async () => {
  const cable = await cableTo(await scratchDatabase());
  onTestFinished(cable.cut);
  const METRICS_PORT = String(await freePort());
  const metrics = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  const server = await serve({
    DATABASE_URL: cable.url,
    DATA_DIR: await scratchFolder(),
    METRICS_PORT,
  });
  const member = await newMember(server);
  const { accessToken } = member;

  cable.cut();
  for (const request of [() => member.call(meRoutes.read), () => newMember(server)]) {
    await expect(request()).rejects.toMatchObject({ status: 503, code: 'database_unavailable' });
  }
  const inOutage = await metrics();
  expect(inOutage).toMatch(/^tendnest_database_up 0$/m);
  expect(inOutage).toContain('_count{route="GET /me",status="503"} 1');
  expect(inOutage).not.toMatch(/^tendnest_deadline_lag_seconds/m);

  await cable.mend();
  expect((await member.call(meRoutes.read)).id).toBe(member.id);
  expect(member.accessToken).toBe(accessToken);
  expect(await metrics()).toMatch(/^tendnest_database_up 1$.*^tendnest_deadline_lag_seconds 0$/ms);

  cable.cut();
  expect((await server.stop()).exitCode).toBe(0);
});
