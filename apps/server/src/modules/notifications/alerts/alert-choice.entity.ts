import type { AlertChannel, AlertKind } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A switch that the member has touched. */
@Entity('alert_choices')
export class AlertChoice {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') channel!: AlertChannel;
  @PrimaryColumn('text') kind!: AlertKind;
  @Column('boolean') wanted!: boolean;
}
