// Plain JavaScript, because it starts again after every kill and a TypeScript loader slows that.
import { createServer, listen } from '@tendnest/server';
import { BackgroundService, DeadlinesService, Settings } from '@tendnest/server/platform';

// No other deadline waits for storage or mail, so the run's clock need not either.
const NOT_AWAITED = {
  drain: ['discard upload'],
  'drain but for mail': ['discard upload', 'send mail', 'send sms'],
};

let time = Number(process.argv[2]);
const clock = { now: () => new Date(time) };
const server = await createServer({ settings: new Settings(process.env), clock });
await listen(server);

process.on('disconnect', () => process.exit());
process.on('message', async (instruction) => {
  if (typeof instruction === 'number') time = instruction;
  server.get(DeadlinesService).wake();
  if (instruction in NOT_AWAITED)
    await server.get(BackgroundService).settled(NOT_AWAITED[instruction]);
  process.send('done');
});
process.send('listening');
