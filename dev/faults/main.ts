import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DAY_MS } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { REPOSITORY } from '../programs';
import { audit } from './audit';
import type { Evidence } from './audit/evidence';
import { talliesOf } from './audit/floors';
import { gatherEvidence } from './audit/gather';
import { saveEvidence } from './audit/saved-evidence';
import { deploy } from './deployment';
import { Dice } from '../dice';
import { Havoc } from './havoc';
import { newCorrespondents } from './live-events';
import { bookUntilEnough } from './posted-jobs';
import { playRestore } from './restore-story';
import { beginStories } from './story';
import { moveClock, windDown } from './wind-down';
import { populate, type World } from './world';

const FULL = { sessions: 2000, kills: 20, spanHours: 168 };
const SHORT = { sessions: 60, kills: 2, spanHours: 48 };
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
  const { timeline, fleet, inbox } = world;
  const began = timeline.now;
  const dayOf = (time: number): number => Math.floor((time - began) / DAY_MS);
  timeline.begin(() => bookUntilEnough(world, size, dice.split()));
  havoc.unleash(size);
  await timeline.play(async (time) => {
    await havoc.betweenSteps();
    // Sometimes time moves on while the servers are still busy.
    if (dice.chance(0.85)) await fleet.tell(inbox.down ? 'drain but for mail' : 'drain');
    if (dayOf(time) > dayOf(timeline.now)) progress(`day ${dayOf(time)} is over`);
    await moveClock(world, time);
  });
}

async function report(world: World, havoc: Havoc, stories: Evidence['tallies']): Promise<boolean> {
  const { databaseRestarts, ...troubles } = havoc.counts;
  const evidence = await gatherEvidence(world, {
    sessionsWanted: size.sessions,
    tallies: {
      kills: { count: world.fleet.kills, floor: size.kills },
      databaseRestarts: { count: databaseRestarts, floor: 1 },
      uploads: { count: world.uploads.length, floor: size.sessions / 20 },
      ...stories,
    },
  });
  const { counters, findings } = audit(evidence);
  const { timeline } = await world.database.one<{ timeline: object }>(sql`
    SELECT json_object_agg(kind, count) AS timeline
    FROM (SELECT kind, count(*) FROM charge_moments GROUP BY kind ORDER BY kind) kinds`);
  const counts = Object.entries(talliesOf(evidence)).map(([name, { count }]) => [name, count]);
  const exercised = { ...Object.fromEntries(counts), ...troubles, timeline };
  const result = { seed, ...counters, seconds: secondsSoFar(), exercised };
  await writeFile(
    join(out, 'faults.json'),
    `${JSON.stringify({ ...result, findings }, null, 2)}\n`
  );
  await saveEvidence(evidence);
  console.log(result);
  for (const finding of findings.slice(0, FINDINGS_SHOWN)) console.error(finding.join(' '));
  return findings.length === 0;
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
const havoc = new Havoc(world, await newCorrespondents(world), dice.split());
const stories = await beginStories(world, size, dice.split());
await play(world, havoc, dice);
await havoc.end();
await windDown(world);
progress('the faults are over');
await playRestore(world);
progress('a backup has been restored and reconciled');
await finish(await report(world, havoc, stories));
