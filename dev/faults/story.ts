import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { times, type Dice } from '../dice';
import type { Evidence } from './audit/evidence';
import type { World } from './world';

const HOURS_OF_TRYING = 24;

/** The default export of each file in stories/. */
export interface Story {
  timesPerHundredSessions: number;
  /**
   * Acts as people would, and writes in `world.record` whatever the server acknowledges. Resolves
   * to false if it could not happen just now, and is then played again an hour later.
   */
  play(world: World, dice: Dice): Promise<boolean>;
}

/** For what an outage can stop for hours, which pass only while every story waits. */
export async function tryHourly(
  { timeline }: World,
  attempt: () => Promise<unknown>
): Promise<boolean> {
  for (let hour = 0; hour < HOURS_OF_TRYING; hour += 1) {
    if (await attempt()) return true;
    await timeline.pass(1);
  }
  return false;
}

/** Spreads every story over the run. The tallies count those that happened, of which half must. */
export async function beginStories(
  world: World,
  { sessions, spanHours }: { sessions: number; spanHours: number },
  dice: Dice
): Promise<Evidence['tallies']> {
  const folder = new URL('stories/', import.meta.url);
  const tallies: Evidence['tallies'] = {};
  for (const file of (await readdir(folder)).sort()) {
    const story: Story = (await import(new URL(file, folder).href)).default;
    const plays = Math.ceil((story.timesPerHundredSessions * sessions) / 100);
    const tally = (tallies[basename(file, '.ts')] = { count: 0, floor: Math.ceil(plays / 2) });
    for (const play of times(plays)) {
      const own = dice.split();
      world.timeline.begin(async () => {
        await world.timeline.pass(Math.ceil((spanHours * (play + 0.5)) / plays));
        if (await tryHourly(world, () => story.play(world, own))) tally.count += 1;
      });
    }
  }
  return tallies;
}
