import { hash } from 'node:crypto';
import { spellingsOf, type Position } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Tx } from '#platform';
import { plainWords } from '../spelling';
import { wordsOfStreet } from '../street-names';
import { areaWord, cellWord, doorKey } from '../street-index';
import type { Street } from '../street.entity';
import type { Gazetteer } from '../towns/gazetteer';
import type { AddressRow } from './address-row';

interface Door extends Position {
  street_id: string;
  number_key: string;
  number: string;
}

/** Rows gathered for one round of writes. */
export class AddressBatch {
  size = 0;
  private readonly streets = new Map<string, AddressRow>();
  private readonly doors = new Map<string, Door>();
  private readonly words = new Set<string>();

  constructor(private readonly gazetteer: Gazetteer) {}

  add(row: AddressRow): void {
    const { street, town, region, postcode, number, lat, lng } = row;
    // The rough position keeps apart namesakes whose file names no region, or no area at all.
    const steps = town || postcode ? 1 : 20;
    const identity = [
      street,
      town,
      region,
      postcode,
      Math.floor(lat * steps),
      Math.floor(lng * steps),
    ];
    const id = hash('sha1', identity.join('\n').toUpperCase()).slice(0, 32);
    if (!this.streets.has(id)) this.streets.set(id, row);
    const key = doorKey(number);
    this.doors.set(id + key, { street_id: id, number_key: key, number, lat, lng });
    this.size += 1;
  }

  /** Returns how many of the addresses were new. A known one takes the file's position. */
  async write(tx: Tx): Promise<number> {
    await this.writeNewStreets(tx);
    // xmax is 0 in a row that was inserted, and not in one that was updated.
    const { added } = await tx.one<{ added: number }>(sql`
      WITH written AS (
        INSERT INTO doors
        SELECT * FROM json_populate_recordset(NULL::doors, ${JSON.stringify([...this.doors.values()])})
        ON CONFLICT (street_id, number_key) DO UPDATE SET lat = excluded.lat, lng = excluded.lng
          WHERE (doors.lat, doors.lng) <> (excluded.lat, excluded.lng)
        RETURNING xmax = 0 AS added)
      SELECT count(*) FILTER (WHERE added) AS added FROM written`);
    return added;
  }

  private async writeNewStreets(tx: Tx): Promise<void> {
    const { ids } = await tx.one<{ ids: string[] }>(sql`
      SELECT ARRAY(
        SELECT given FROM unnest(${[...this.streets.keys()]}::text[]) given
        WHERE NOT EXISTS (SELECT FROM streets WHERE id = given::uuid OFFSET 0)) AS ids`);
    if (ids.length === 0) return;
    const unknown = new Set(ids);
    const streets = [...this.streets]
      .filter(([id]) => unknown.has(id))
      .map(([id, row]) => this.streetOf(id, row));
    await tx.rows(sql`
      WITH words AS (
        INSERT INTO street_words SELECT unnest(${[...this.words]}::text[]) ON CONFLICT DO NOTHING)
      INSERT INTO streets
      SELECT * FROM json_populate_recordset(NULL::streets, ${JSON.stringify(streets)})
      ON CONFLICT DO NOTHING`);
  }

  private streetOf(id: string, row: AddressRow): Street {
    const { street: name, region, postcode, lat, lng } = row;
    const nearby = this.gazetteer.around(row);
    const town = row.town || nearby.name;
    const ofName = wordsOfStreet(name);
    const ofArea = [
      ...plainWords(`${town} ${nearby.name}`).flatMap(spellingsOf),
      ...plainWords(`${region} ${postcode} ${postcode.replace(/\W/g, '')}`),
      ...this.gazetteer.areas.words({ ...nearby, region: region || nearby.region }),
    ];
    for (const word of [...ofName, ...ofArea]) this.words.add(word);
    const words = [...ofName, ...ofArea.map(areaWord), cellWord(row)].join(' ');
    return { id, name, town, region, postcode, country: nearby.country, lat, lng, words };
  }
}
