// Plain JavaScript, because it starts again after every kill and a TypeScript loader slows that.
import { createServer, listen } from '@tendnest/server';
import { BackgroundService, DeadlinesService, Settings } from '@tendnest/server/platform';

let time = Number(process.argv[2]);
const clock = { now: () => new Date(time) };
const server = await createServer({ settings: new Settings(process.env), clock });
await listen(server);

process.on('disconnect', () => process.exit());
process.on('message', async (instruction) => {
  if (instruction !== 'drain') time = instruction;
  server.get(DeadlinesService).wake();
  if (instruction === 'drain') await server.get(BackgroundService).settled();
  process.send('done');
});
process.send('listening');
