import { newMember, signInMember } from '@tendnest/dev/cast';
import { REPOSITORY } from '@tendnest/dev/programs';
import { execa } from 'execa';
import getPort, { portNumbers } from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../support/command';

async function launch(env) {
  const launcher = execa({ cwd: REPOSITORY, env })`node --import tsx dev/launcher/main.ts`;
  const stop = () => {
    launcher.kill('SIGINT');
    return launcher;
  };
  onTestFinished(stop);
  let printed = '';
  await new Promise((resolve, reject) => {
    launcher.stdout.on('data', (text) => (printed += text).includes('Ctrl+C') && resolve());
    launcher.catch(reject);
  });
  return { printed, stop };
}

test('the launcher builds the demo town once, and a second start keeps the data', async () => {
  // It takes four ports in a row, so stay below the range that the system hands out.
  const port = await getPort({ port: portNumbers(20_000, 21_000) });
  const env = { PORT: String(port), DATA_DIR: await scratchFolder() };
  const server = { url: `http://127.0.0.1:${port}` };

  const first = await launch(env);
  const addresses = first.printed.match(/http:\S+/g);
  expect(await Promise.all(addresses.map(async (url) => (await fetch(url)).status))).toEqual(
    Array(4).fill(200)
  );
  const dana = await signInMember(server, 'dana@example.com');
  const { items } = await (await dana.fetch('/caregivers?limit=100&sort=distance')).json();
  expect(items).toHaveLength(60);
  expect(items.filter(({ ratingCount }) => ratingCount > 0).length).toBeGreaterThan(25);
  const newcomer = await newMember(server);
  await first.stop();

  const second = await launch(env);
  expect(second.printed).not.toContain('Building');
  expect((await signInMember(server, newcomer.email)).id).toBe(newcomer.id);
});
