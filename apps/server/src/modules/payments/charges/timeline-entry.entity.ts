import type { PaymentTimelineKind } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One thing that happened to a charge. */
@Entity('charge_moments')
export class TimelineEntry {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') chargeId!: string;
  @Column('text') kind!: PaymentTimelineKind;
  @Column('timestamptz') at!: Date;
  @Column('int', { nullable: true }) amount!: number | null;
  @Column('uuid', { nullable: true }) cardId!: string | null;
  @Column('text', { nullable: true }) reason!: string | null;
  /** Tells a repeated request for a refund from a second one. */
  @Column('uuid', { nullable: true }) requestId!: string | null;
}
