import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A deleted member, by their id, whose charges, payouts, disputes or reports are still open. */
@Entity('pending_purges')
export class PendingPurge {
  @PrimaryColumn('uuid') id!: string;
  @Column('timestamptz', { nullable: true }) checkAt!: Date | null;
}
