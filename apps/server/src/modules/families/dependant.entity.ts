import type { DependantKind } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('dependants')
export class Dependant {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') clientId!: string;
  @Column('text') name!: string;
  @Column('text') kind!: DependantKind;
  @Column('integer', { nullable: true }) ageYears!: number | null;
  @Column('text') notes!: string;
}
