import type { IncidentKind } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A mark against a caregiver's attendance. Its id is the session's. */
@Entity('incidents')
export class Incident {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') kind!: IncidentKind;
  @Column('timestamptz') occurredAt!: Date;
  /** Set for the 12 months that a no-show or a late cancellation counts. */
  @Column('timestamptz', { nullable: true }) lapsesAt!: Date | null;
  /** An operator's reason for leaving it off the record. */
  @Column('text', { nullable: true }) excuse!: string | null;
}
