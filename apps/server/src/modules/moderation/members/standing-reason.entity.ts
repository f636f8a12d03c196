import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Why an operator last suspended or reinstated a member. */
@Entity('standing_reasons')
export class StandingReason {
  @PrimaryColumn('uuid') userId!: string;
  @Column('text') reason!: string;
}
