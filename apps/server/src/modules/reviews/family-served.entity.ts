import { Column, Entity, PrimaryColumn } from 'typeorm';

/** What a caregiver has completed for one family. */
@Entity('families_served')
export class FamilyServed {
  @PrimaryColumn('uuid') caregiverId!: string;
  @PrimaryColumn('uuid') clientId!: string;
  @Column('int') sessions!: number;
  @Column('int') bookings!: number;
}
