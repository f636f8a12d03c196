import { readFile } from 'node:fs/promises';
import { distanceInMetres, type Position } from '@tendnest/shared';
import { Areas, type Area } from './areas';

export interface Town extends Position, Area {
  name: string;
  population: number;
  /** A district is part of a town, or a ZIP code's area. An alias repeats an entry under another name. */
  kind: 'town' | 'district' | 'alias';
}

const METRES_PER_DEGREE = 111_000;
/** No town reaches further than this many times a village's reach. */
const WIDEST_REACH = 5;
const NEWLINE = 0x0a;
/** The end of each line that is no alias. */
const KIND_AND_FIGURES = /\t(town|district)\t(\S+)\t(\S+)\t(\d+)\n/;

function firstIndexWhere(length: number, holds: (index: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function lineStarts(text: Buffer): Uint32Array {
  const starts: number[] = [];
  for (let at = 0; at < text.length; at = text.indexOf(NEWLINE, at) + 1) starts.push(at);
  return Uint32Array.from(starts);
}

/** The world's towns of 1,000 people or more, from GeoNames (CC BY 4.0), and US ZIP codes. */
export class Gazetteer {
  private static loading?: Promise<Gazetteer>;
  private readonly starts: Uint32Array;
  private readonly lats: Float64Array;
  private readonly lngs: Float64Array;
  private readonly populations: Uint32Array;
  /** From south to north. */
  private readonly all: Uint32Array;
  private readonly whole: Uint32Array;

  private constructor(
    private readonly text: Buffer,
    readonly areas: Areas
  ) {
    this.starts = lineStarts(text);
    const { length } = this.starts;
    this.lats = new Float64Array(length);
    this.lngs = new Float64Array(length);
    this.populations = new Uint32Array(length);
    const placed: number[] = [];
    const isWhole = new Uint8Array(length);
    for (let index = 0; index < length; index += 1) {
      const cells = KIND_AND_FIGURES.exec(this.line(index, 'latin1'));
      if (!cells) continue;
      placed.push(index);
      isWhole[index] = Number(cells[1] === 'town');
      this.lats[index] = Number(cells[2]);
      this.lngs[index] = Number(cells[3]);
      this.populations[index] = Number(cells[4]);
    }
    this.all = Uint32Array.from(placed.sort((a, b) => (this.lats[a] ?? 0) - (this.lats[b] ?? 0)));
    this.whole = this.all.filter((index) => isWhole[index]);
  }

  /** Reads the towns on first use, so that no start-up waits for them. */
  static load(): Promise<Gazetteer> {
    const read = (name: string): Promise<Buffer> => readFile(new URL(name, import.meta.url));
    this.loading ??= Promise.all([read('towns.tsv'), read('areas.json')]).then(
      ([towns, areas]) => new Gazetteer(towns, new Areas(JSON.parse(areas.toString())))
    );
    return this.loading;
  }

  named(plainName: string): Town[] {
    return this.startingWith(`${plainName}\t`);
  }

  startingWith(prefix: string): Town[] {
    const { length } = this.starts;
    const towns: Town[] = [];
    const bytes = Buffer.from(prefix);
    let index = firstIndexWhere(length, (at) => this.compareOpening(at, bytes) >= 0);
    for (; index < length && this.compareOpening(index, bytes) === 0; index += 1) {
      towns.push(this.town(index));
    }
    return towns;
  }

  /** The town that a position most likely lies in: the nearest, with a city reaching further. */
  around(position: Position): Town {
    return this.closest(this.whole, position, (population) =>
      Math.min(WIDEST_REACH, Math.max(1, Math.sqrt(Math.sqrt(population / 1000))))
    );
  }

  nearestCentre(position: Position): Town {
    return this.closest(this.all, position, () => 1);
  }

  private closest(
    among: Uint32Array,
    position: Position,
    reachOf: (population: number) => number
  ): Town {
    const middle = firstIndexWhere(
      among.length,
      (at) => this.centre(among[at] ?? 0).lat >= position.lat
    );
    const widest = reachOf(Infinity);
    let best = { index: 0, remoteness: Infinity };
    const weigh = (index: number | undefined): boolean => {
      if (index === undefined) return false;
      const centre = this.centre(index);
      const remoteness = distanceInMetres(position, centre) / reachOf(this.populations[index] ?? 0);
      if (remoteness < best.remoteness) best = { index, remoteness };
      return (Math.abs(centre.lat - position.lat) * METRES_PER_DEGREE) / widest <= best.remoteness;
    };
    // Works outwards, north and south, until latitude alone rules out all that remain.
    for (let step = 0, north = true, south = true; north || south; step += 1) {
      north &&= weigh(among[middle + step]);
      south &&= weigh(among[middle - step - 1]);
    }
    return this.town(best.index);
  }

  /** A mistyped name is looked up in hundreds of spellings, too many to decode a line for each step. */
  private compareOpening(index: number, prefix: Buffer): number {
    const start = this.starts[index] ?? 0;
    let order = 0;
    for (let at = 0; order === 0 && at < prefix.length; at += 1) {
      order = (this.text[start + at] ?? 0) - (prefix[at] ?? 0);
    }
    return order;
  }

  private line(index: number, encoding: BufferEncoding = 'utf8'): string {
    return this.text.toString(encoding, this.starts[index], this.starts[index + 1]);
  }

  private centre(index: number): Position {
    return { lat: this.lats[index] ?? 0, lng: this.lngs[index] ?? 0 };
  }

  private town(index: number): Town {
    const [, name = '', region = '', country = '', kind, ...figures] = this.line(index).split('\t');
    const [lat = 0, lng = 0, population = 0] = figures.map(Number);
    return { name, region, country, lat, lng, population, kind: kind as Town['kind'] };
  }
}
