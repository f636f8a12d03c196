import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('emergency_contacts')
export class FamilyContact {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') clientId!: string;
  @Column('text') name!: string;
  @Column('text') relationship!: string;
  /** As it was typed. */
  @Column('text') phone!: string;
}
