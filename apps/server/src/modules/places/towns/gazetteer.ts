import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { distanceInMetres, type Position } from '@tendnest/shared';
import type { PackedTowns } from './towns.worker';

export interface Town extends Position {
  plainName: string;
  name: string;
  region: string;
  country: string;
  population: number;
}

const METRES_PER_DEGREE = 111_000;
/** No town reaches further than this many times a village's reach. */
const WIDEST_REACH = 5;

function firstIndexWhere(length: number, holds: (index: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The world's towns of 1,000 people or more, from GeoNames (CC BY 4.0). */
export class Gazetteer {
  private static loading?: Promise<Gazetteer>;
  private readonly text: Buffer;

  private constructor(private readonly packed: PackedTowns) {
    this.text = Buffer.from(packed.text.buffer);
  }

  /** As objects the towns take 50 MB, so a thread packs them into 8 MB on first use and ends. */
  static load(): Promise<Gazetteer> {
    this.loading ??= once(
      new Worker(new URL('./towns.worker.js', import.meta.url), { execArgv: [] }),
      'message'
    ).then(([packed]) => new Gazetteer(packed));
    return this.loading;
  }

  named(plainName: string): Town[] {
    return this.startingWith(`${plainName}\t`);
  }

  startingWith(prefix: string): Town[] {
    const { length } = this.packed.lats;
    const towns: Town[] = [];
    let index = firstIndexWhere(length, (at) => this.line(at) >= prefix);
    for (; index < length && this.line(index).startsWith(prefix); index += 1) {
      towns.push(this.town(index));
    }
    return towns;
  }

  /** The town that a position most likely lies in: the nearest, with a city reaching further. */
  around(position: Position): Town {
    return this.closest(position, (population) =>
      Math.min(WIDEST_REACH, Math.max(1, (population / 1000) ** 0.25))
    );
  }

  nearestCentre(position: Position): Town {
    return this.closest(position, () => 1);
  }

  private closest(position: Position, reachOf: (population: number) => number): Town {
    const { byLatitude, populations } = this.packed;
    const middle = firstIndexWhere(
      byLatitude.length,
      (at) => this.position(byLatitude[at] ?? 0).lat >= position.lat
    );
    let best = { index: 0, remoteness: Infinity };
    for (const step of [1, -1]) {
      for (let at = step > 0 ? middle : middle - 1; ; at += step) {
        const index = byLatitude[at];
        if (index === undefined) break;
        const centre = this.position(index);
        const atLeast = Math.abs(centre.lat - position.lat) * METRES_PER_DEGREE;
        if (atLeast / reachOf(Infinity) > best.remoteness) break;
        const remoteness = distanceInMetres(position, centre) / reachOf(populations[index] ?? 0);
        if (remoteness < best.remoteness) best = { index, remoteness };
      }
    }
    return this.town(best.index);
  }

  private line(index: number): string {
    return this.text.toString('utf8', this.packed.offsets[index], this.packed.offsets[index + 1]);
  }

  private position(index: number): Position {
    return { lat: this.packed.lats[index] ?? 0, lng: this.packed.lngs[index] ?? 0 };
  }

  private town(index: number): Town {
    const [plainName = '', name = '', region = '', country = ''] = this.line(index).split('\t');
    const population = this.packed.populations[index] ?? 0;
    return { plainName, name, region, country, population, ...this.position(index) };
  }
}
