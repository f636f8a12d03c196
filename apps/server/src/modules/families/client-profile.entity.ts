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
}
