import type { FamilyTag } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One caregiver's view of one family, after the latest session for which she gave it. */
@Entity('family_answers')
export class FamilyAnswer {
  @PrimaryColumn('uuid') clientId!: string;
  @PrimaryColumn('uuid') caregiverId!: string;
  @Column('timestamptz') sessionStart!: Date;
  @Column('boolean') wouldReturn!: boolean;
  @Column('text', { array: true }) tags!: FamilyTag[];
  /** She has been one of a step's new caregivers, and cannot bring on another. */
  @Column('boolean', { default: false }) counted!: boolean;
}
