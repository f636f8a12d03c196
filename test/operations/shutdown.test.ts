import { once } from 'node:events';
import { newMember, stallUpload } from '@tendnest/dev/cast';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { scratchDatabase, scratchFolder, serve } from '../support/command';

test('neither a stalled upload nor a silent phone keeps a stopping server', async () => {
  const server = await serve({
    DATABASE_URL: await scratchDatabase(),
    DATA_DIR: await scratchFolder(),
    SHUTDOWN_GRACE_SECONDS: '0.3',
  });
  const { cutOff } = await stallUpload(await newMember(server, { role: 'caregiver' }));
  const phone = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`);
  onTestFinished(() => phone.terminate());
  await once(phone, 'message');
  phone.pause();

  expect(await server.stop()).toMatchObject({
    exitCode: 0,
    all: expect.stringContaining('connections cut off'),
  });
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
});
