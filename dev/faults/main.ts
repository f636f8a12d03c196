import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DAY_MS } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { REPOSITORY } from '../programs';
import { audit, type Counter } from './audit';
import { BookingStories } from './booking-stories';
import { deploy } from './deployment';
import { Dice } from '../dice';
import { Havoc } from './havoc';
import { moveClock, windDown } from './wind-down';
import { populate, type World } from './world';

const FULL = { sessions: 2000, kills: 20, spanMs: 7 * DAY_MS };
const SHORT = { sessions: 60, kills: 2, spanMs: 2 * DAY_MS };
const FINDINGS_SHOWN = 30;

const { values: flags } = parseArgs({ options: { short: { type: 'boolean' } } });
const size = flags.short ? SHORT : FULL;
const seed = z.coerce
  .number('SEED must be a whole number')
  .int()
  .parse(process.env.SEED ?? 1);
const out = join(REPOSITORY, 'out');

const secondsSoFar = (): number => Math.round(process.uptime());
const progress = (words: string): void => console.log(`${secondsSoFar()} s: ${words}`);

async function play(world: World, havoc: Havoc, dice: Dice): Promise<void> {
  const { timeline, fleet } = world;
  const began = timeline.now;
  const dayOf = (time: number): number => Math.floor((time - began) / DAY_MS);
  timeline.begin(() =>
    new BookingStories(world).bookUntil(size.sessions, size.spanMs, dice.split())
  );
  havoc.unleash(size.kills, size.spanMs);
  await timeline.play(async (time) => {
    await havoc.betweenSteps();
    // Sometimes time moves on while the servers are still busy.
    if (dice.chance(0.85)) await fleet.tell('drain');
    if (dayOf(time) > dayOf(timeline.now)) progress(`day ${dayOf(time)} is over`);
    await moveClock(world, time);
  });
}

async function report(world: World, havoc: Havoc): Promise<boolean> {
  const { fleet, tap, database, acknowledged, uploads } = world;
  const { sessions, findings } = await audit(world);
  const count = (counter: Counter): number =>
    findings.reduce((sum, [name, amount]) => sum + (name === counter ? amount : 0), 0);
  const log = await readFile(join(out, 'faults.log'), 'utf8');
  const faults = {
    centsAdrift: count('centsAdrift'),
    doubleCharges: count('doubleCharges'),
    strandedHolds: count('strandedHolds'),
    doubleBookings: count('doubleBookings'),
    acknowledgedLost: count('acknowledgedLost'),
    serverFaults: tap.serverFaults.length,
    serverCrashes: fleet.crashes,
    deadlockRetries: log.match(/transaction deadlocked/g)?.length ?? 0,
  };
  const { timeline } = await database.one<{ timeline: object }>(sql`
    SELECT json_object_agg(kind, count) AS timeline
    FROM (SELECT kind, count(*) FROM charge_moments GROUP BY kind ORDER BY kind) kinds`);
  const exercised = {
    ...havoc.counts,
    acknowledged: acknowledged.length,
    uploads: uploads.length,
    timeline,
  };
  const result = {
    seed,
    sessions,
    kills: fleet.kills,
    ...faults,
    seconds: secondsSoFar(),
    exercised,
  };
  await writeFile(join(out, 'faults.json'), `${JSON.stringify(result, null, 2)}\n`);
  console.log(result);
  for (const line of [...findings, ...tap.serverFaults].slice(0, FINDINGS_SHOWN))
    console.error(String(line));
  const ranInFull = sessions >= size.sessions && fleet.kills >= size.kills;
  return ranInFull && Object.values(faults).every((counted) => counted === 0);
}

const stops: (() => unknown)[] = [];

async function finish(passed: boolean): Promise<never> {
  for (const stop of stops.splice(0).reverse()) await stop();
  process.exit(passed ? 0 : 1);
}

// PostgreSQL runs apart from this process, and would outlive it.
for (const ending of ['SIGINT', 'SIGTERM', 'uncaughtException'] as const) {
  process.once(ending, (cause: unknown) => {
    console.error(cause);
    void finish(false);
  });
}

await mkdir(out, { recursive: true });
const dice = new Dice(seed);
const deployment = await deploy(join(out, 'faults.log'), (stop) => stops.push(stop));
progress('two servers are up');
const world = await populate(deployment, size.sessions, dice.split());
progress(`${world.clients.length} families and ${world.caregivers.length} caregivers have joined`);
const havoc = new Havoc(world, dice.split());
await play(world, havoc, dice);
await havoc.end();
await windDown(world);
await finish(await report(world, havoc));
