import type { DependantKind } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('dependants')
export class Dependant {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') clientId!: string;
  @Column('text') name!: string;
  @Column('text') kind!: DependantKind;
  /** The day on which the age was given, less that age: the latest that the birth can have been. */
  @Column('date', { nullable: true }) ageFrom!: string | null;
  @Column('boolean') ageInMonths!: boolean;
  @Column('text') notes!: string;
  @Column('text', { default: '' }) allergies!: string;
  @Column('text', { default: '' }) medicines!: string;
  @Column('text', { default: '' }) species!: string;
  @Column('text', { default: '' }) vetName!: string;
  @Column('text', { default: '' }) vetPhone!: string;
}
