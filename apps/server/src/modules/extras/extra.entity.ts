import type { ExtraKind, ExtraStatus, MemberSide } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Something beyond a session's booked price that one side has asked for. */
@Entity('extras')
export class Extra {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') sessionId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') kind!: ExtraKind;
  @Column('text') askedBy!: MemberSide;
  @Column('text') status!: ExtraStatus;
  @Column('integer') amount!: number;
  @Column('integer', { nullable: true }) minutes!: number | null;
  @Column('text') note!: string;
  @Column('uuid', { nullable: true }) photoId!: string | null;
  /** Which of its session's charges pays for it, once one does. */
  @Column('integer', { nullable: true }) chargePosition!: number | null;
  @Column('timestamptz') createdAt!: Date;
  /** These two are set only while it is pending and its session is over. */
  @Column('timestamptz', { nullable: true }) remindAt!: Date | null;
  @Column('timestamptz', { nullable: true }) lapsesAt!: Date | null;
}
