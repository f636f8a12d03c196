import type { FamilyTag } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** At the family's last step, most of its caregivers would have come back. */
@Entity('family_praise')
export class FamilyPraise {
  @PrimaryColumn('uuid') clientId!: string;
  @Column('text', { array: true }) tags!: FamilyTag[];
}
