import { snapPosition, type Address } from '@tendnest/shared';
import { raw, type Sql } from 'sql-template-tag';
import { Column } from 'typeorm';
import { timeZoneAt } from './time-zone';

/** The columns of anything that has an address. */
export abstract class Located {
  @Column('text') street!: string;
  @Column('text') town!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
  /** The snapped position, from which every distance before a booking is measured. */
  @Column('double precision') areaLat!: number;
  @Column('double precision') areaLng!: number;
  @Column('text') timeZone!: string;
}

export function locate(address: Address): Located {
  const area = snapPosition(address);
  return { ...address, areaLat: area.lat, areaLng: area.lng, timeZone: timeZoneAt(address) };
}

/** SQL for an `Address`, from the row that the query calls `alias`. */
export function addressJson(alias: string): Sql {
  return raw(
    `json_build_object('street', ${alias}.street, 'town', ${alias}.town, 'lat', ${alias}.lat, 'lng', ${alias}.lng)`
  );
}
