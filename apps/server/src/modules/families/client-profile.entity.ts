import type { CareType, SpokenLanguage } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { Located } from '#modules/places';

@Entity('client_profiles')
export class ClientProfile extends Located {
  @PrimaryColumn('uuid') userId!: string;
  @Column('text', { array: true }) careTypes!: CareType[];
  @Column('text', { array: true }) languages!: SpokenLanguage[];
  @Column('boolean') wantsNonSmoker!: boolean;
  @Column('boolean') wantsCar!: boolean;
  @Column('integer', { nullable: true }) budgetPerHour!: number | null;
  /** In lower case. They tell a home that was left from a relative's address. */
  @Column('text', { array: true, default: '{}' }) formerStreets!: string[];
}
