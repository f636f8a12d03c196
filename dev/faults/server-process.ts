import { createServer, listen } from '@tendnest/server';
import { Background, Deadlines, Settings } from '@tendnest/server/platform';
import { MovableClock } from '../clock';

/** A time to set the clock to, or a request to finish the work that is due. */
export type Instruction = number | 'drain';

const clock = new MovableClock(new Date(Number(process.argv[2])));
const server = await createServer({ settings: new Settings(process.env), clock });
await listen(server);

process.on('disconnect', () => process.exit());
process.on('message', async (instruction: Instruction) => {
  if (instruction !== 'drain') clock.set(new Date(instruction));
  server.get(Deadlines).wake();
  if (instruction === 'drain') await server.get(Background).settled();
  process.send?.('done');
});
process.send?.('listening');
