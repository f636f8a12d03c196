import { Column, Entity, PrimaryColumn } from 'typeorm';

/**
 * Sessions that a repeating booking has yet to add, exactly 168 hours apart. A change of the clocks
 * or a cancelled week starts another row, so reading them needs no time zone.
 */
@Entity('promised_time')
export class PromisedTime {
  @PrimaryColumn('uuid') bookingId!: string;
  @PrimaryColumn('integer') position!: number;
  @Column('uuid') caregiverId!: string;
  @Column('uuid') clientId!: string;
  /** Of the first session. */
  @Column('timestamptz') startsAt!: Date;
  /** Of the last session. */
  @Column('timestamptz') endsAt!: Date;
  /** Of each session. */
  @Column('integer') minutes!: number;
}
