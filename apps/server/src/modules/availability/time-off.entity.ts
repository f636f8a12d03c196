import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('time_off')
export class TimeOff {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') caregiverId!: string;
  @Column('timestamptz') startsAt!: Date;
  @Column('timestamptz') endsAt!: Date;
  @Column('text') reason!: string;
}
