import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('reserved_time')
export class ReservedTime {
  @PrimaryColumn('uuid') sessionId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('uuid') clientId!: string;
  @Column('timestamptz') startsAt!: Date;
  @Column('timestamptz') endsAt!: Date;
}
