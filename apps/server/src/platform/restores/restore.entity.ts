import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The records went back to a backup. What happened between its two times is lost to them. */
@Entity('restores')
export class Restore {
  @PrimaryColumn('uuid') id!: string;
  @Column('timestamptz') backedUpAt!: Date;
  @Column('timestamptz') restoredAt!: Date;
  /** Until this is set, no money moves and no session becomes missed or completes itself. */
  @Column('timestamptz', { nullable: true }) reconciledAt!: Date | null;
}
