import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A copy, which can always be counted again from bookings, jobs and the ledger. */
@Entity('weekly_totals')
export class WeeklyTotal {
  /** The week's first day. */
  @PrimaryColumn('date') id!: string;
  @Column('integer') bookings!: number;
  @Column('bigint') fees!: number;
  @Column('integer') jobsPosted!: number;
  @Column('integer') jobsFilled!: number;
  @Column('integer') jobsOpen!: number;
  @Column('integer') families!: number;
  @Column('integer') returningFamilies!: number;
  /** Null until the first count. */
  @Column('timestamptz', { nullable: true }) countedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) recountAt!: Date | null;
}
