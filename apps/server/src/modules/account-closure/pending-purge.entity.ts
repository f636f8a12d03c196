import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A deleted member, by their id, whose data is due another sweep. */
@Entity('pending_purges')
export class PendingPurge {
  @PrimaryColumn('uuid') id!: string;
  @Column('timestamptz', { nullable: true }) checkAt!: Date | null;
}
