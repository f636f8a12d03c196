import type { VisitChip } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { PhotoFacts } from '#modules/media';

@Entity('visit_reports')
export class VisitReport {
  @PrimaryColumn('uuid') sessionId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text', { array: true }) chips!: VisitChip[];
  @Column('text') note!: string;
  @Column('jsonb') photos!: PhotoFacts[];
  @Column('timestamptz') sentAt!: Date;
  /** One side has left, and it is kept as evidence until a dispute or report closes. */
  @Column('boolean', { default: false }) operatorsOnly!: boolean;
}
