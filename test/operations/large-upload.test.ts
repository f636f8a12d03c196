import { newMember, samplePhoto, sampleVideo, upload } from '@tendnest/dev/cast';
import { freePort } from '@tendnest/dev/ports';
import { MEGABYTE } from '@tendnest/shared';
import pWaitFor from 'p-wait-for';
import { expect, test } from 'vitest';
import { scratchDatabase, scratchFolder, serve } from '../support/command';

test('a 100 MB video and a dozen camera photos add under 100 MB to the server', async () => {
  const METRICS_PORT = String(await freePort());
  const server = await serve({
    DATABASE_URL: await scratchDatabase(),
    DATA_DIR: await scratchFolder(),
    METRICS_PORT,
  });
  async function residentMb() {
    const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
    return /^process_resident_memory_bytes (\d+)/m.exec(metrics)[1] / MEGABYTE;
  }
  const maya = await newMember(server, { role: 'caregiver' });
  const video = await sampleVideo({ seconds: 90, framesPerSecond: 30, bytes: 99.9 * MEGABYTE });
  const photos = Array(12).fill(samplePhoto({ width: 2400, height: 1800 }));

  const readings = [await residentMb()];
  let isDone = false;
  const [[{ url }]] = await Promise.all([
    Promise.all([
      upload(maya, 'intro_video', video),
      ...photos.map((photo) => upload(maya, 'evidence', photo)),
    ]).finally(() => (isDone = true)),
    pWaitFor(async () => readings.push(await residentMb()) && isDone, { interval: 20 }),
  ]);
  expect(Math.max(...readings) - readings[0]).toBeLessThan(100);
  const { headers } = await maya.fetch(url, { headers: { range: 'bytes=0-0' } });
  expect(headers.get('content-range').split('/')[1] / MEGABYTE).toBeCloseTo(100, 0);
});
