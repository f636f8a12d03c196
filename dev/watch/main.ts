import { join } from 'node:path';
import { Settings } from '@tendnest/server/platform';
import { watch } from 'chokidar';
import { execa, type ResultPromise } from 'execa';
import pLimit from 'p-limit';
import { createServer } from 'vite';
import { chosenHost } from '../launcher/host';
import { buildIfChanged, buildPreview } from '../builds';
import { REPOSITORY } from '../programs';

const SOURCES = ['apps/server/src', 'apps/mobile/src', 'dev/preview', 'packages/shared/src'];

const { PORT } = new Settings({ PORT: process.env.PORT }).values;
const consolePort = PORT + 4;

function launch(): ResultPromise {
  const args = ['--import', 'tsx', 'dev/launcher/main.ts'];
  const env = { CONSOLE_URL: `http://127.0.0.1:${consolePort}/console/` };
  return execa(process.execPath, args, { cwd: REPOSITORY, env, stdio: 'inherit', reject: false });
}

let launcher: ResultPromise | undefined;

/** A build that fails leaves the last good server running. */
async function rebuild(): Promise<void> {
  const cwd = join(REPOSITORY, 'apps/server');
  await buildPreview();
  await buildIfChanged(join(cwd, 'dist'), ['apps/server/src'], async () => {
    await execa({ cwd, preferLocal: true })`rolldown -c`;
    launcher?.kill('SIGINT');
    await launcher;
    launcher = undefined;
  });
  launcher ??= launch();
}

const consoleServer = await createServer({
  root: join(REPOSITORY, 'apps/console'),
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: consolePort,
    strictPort: true,
    proxy: { '^(?!/console)': `http://${chosenHost()}:${PORT}` },
  },
});
await consoleServer.listen();

const inTurn = pLimit(1);
await rebuild();
watch(SOURCES, { cwd: REPOSITORY, ignoreInitial: true }).on('all', () => {
  if (inTurn.pendingCount === 0) inTurn(rebuild).catch(({ message }) => console.error(message));
});
