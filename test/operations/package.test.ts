import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import * as cast from '@tendnest/dev/cast';
import { MovableClock } from '@tendnest/dev/clock';
import { freePort } from '@tendnest/dev/ports';
import { REPOSITORY } from '@tendnest/dev/programs';
import { startSandbox, TEST_CARDS } from '@tendnest/dev/sandbox';
import { DAY_MS, shifted } from '@tendnest/shared';
import { execa } from 'execa';
import { satisfies } from 'semver';
import { expect, onTestFinished, test } from 'vitest';
import { authenticatorCode, keyPrintedIn } from '../support/authenticator';
import { scratchDatabase, scratchFolder, serve, tendnest } from '../support/command';
import { checkPayments } from '../support/payments-check';

const OLDEST_NODE = '20.19.0';

async function install(source) {
  const cwd = await scratchFolder();
  await writeFile(join(cwd, 'package.json'), '{}');
  const npm = execa({ cwd });
  const { stderr } =
    await npm`npm install --prefix ${cwd} --no-audit --no-fund --prefer-offline ${source}`;
  // From a git address, npm also installs the tools that build the package.
  if (source.endsWith('.tgz')) expect(stderr).not.toMatch(/EBADENGINE|deprecated/);
  const { packages } = JSON.parse(await readFile(join(cwd, 'package-lock.json')));
  const tooNew = Object.entries(packages).filter(
    ([, { engines }]) => !satisfies(OLDEST_NODE, engines?.node ?? '*')
  );
  expect(tooNew.map(([path]) => path)).toEqual([]);
  return { cwd, command: join(cwd, 'node_modules/.bin/tendnest') };
}

async function textOfFilesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return (
    await Promise.all(files.map(({ parentPath, name }) => readFile(join(parentPath, name))))
  ).join();
}

test.each([
  ['the file that `npm run package` makes', join(REPOSITORY, 'out/tendnest.tgz')],
  ['a git address', `git+${pathToFileURL(REPOSITORY)}`],
])('installed from %s, it runs the console and the core job', async (_, source) => {
  const installed = await install(source);
  const root = join(installed.cwd, 'node_modules/tendnest');
  expect((await readdir(root)).filter((name) => name !== 'node_modules').sort()).toEqual([
    'README.md',
    'apps',
    'package.json',
  ]);
  const shipped = await textOfFilesIn(join(root, 'apps'));
  const fromDev = [cast.CAST_PASSWORD, TEST_CARDS.works.number, 'Dana Whitlock', 'MovableClock'];
  expect(fromDev.filter((text) => shipped.includes(text))).toEqual([]);

  const PORT = String(await freePort());
  const PUBLIC_URL = `http://127.0.0.1:${PORT}`;
  const clock = new MovableClock(new Date(), true);
  const sandbox = await startSandbox({ clock, dataDir: installed.cwd, serverUrl: PUBLIC_URL });
  onTestFinished(() => sandbox.stop());
  const settings = { PORT, PUBLIC_URL, DATABASE_URL: await scratchDatabase(), ...sandbox.settings };
  expect((await tendnest(['migrate'], settings, installed)).all).toContain('up to date');
  const added = await tendnest(['operator', 'add', 'olive@example.com'], settings, {
    ...installed,
    input: cast.CAST_PASSWORD,
  });
  expect(added).toMatchObject({ exitCode: 0 });
  const server = await serve(settings, installed);

  const checked = await checkPayments(settings, installed);
  expect(checked).toMatchObject({ exitCode: 0, all: expect.stringContaining('Every step passed') });

  const page = await (await fetch(`${server.url}/console/verification`)).text();
  const bundle = await fetch(server.url + /src="([^"]+)"/.exec(page)[1]);
  expect([bundle.status, bundle.headers.get('content-encoding')]).toEqual([200, 'gzip']);
  expect(await bundle.text()).toContain('/operator/sign-in');
  for (const missing of ['gone.js', '..%2Findex.html']) {
    const response = await fetch(`${server.url}/console/assets/${missing}`);
    expect([response.status, (await response.json()).code]).toEqual([404, 'not_found']);
  }

  const client = await cast.newClient(server);
  const caregiver = await cast.newCaregiver(server, { video: await cast.sampleVideo() });
  await cast.setUsualWeek(caregiver);
  const code = authenticatorCode(keyPrintedIn(added.stdout), new Date());
  const operator = await cast.signInOperator(server, 'olive@example.com', cast.CAST_PASSWORD, code);
  await cast.verifyCaregiver(operator, caregiver);
  const later = await cast.bookSession(client, caregiver, { start: shifted(clock.now(), DAY_MS) });
  expect(later).toMatchObject({ amount: '60.00', paymentStatus: 'authorised' });
  // This server keeps the real time, and only quick care can start at once.
  const { sessionId } = await cast.acceptQuickCare(
    caregiver,
    await cast.requestQuickCare(client),
    0
  );
  const session = await cast.readSession(client, { id: sessionId });
  await cast.checkIn(caregiver, session);
  await cast.checkOut(caregiver, session);
  await expect
    .poll(() => cast.readSession(client, session), { timeout: 20_000 })
    .toMatchObject({ paymentStatus: 'captured' });
  await cast.reviewSession(client, session, { stars: 4 });
  const { items } = await (await client.fetch('/caregivers?verifiedOnly=true')).json();
  expect(items).toMatchObject([{ id: caregiver.id, ratingAvg: 4, ratingCount: 1 }]);
});
