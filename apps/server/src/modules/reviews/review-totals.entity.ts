import type { AttendanceRecord, CareType, Reputation } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Its id is the caregiver's. */
@Entity('reputations')
export class ReviewTotals {
  @PrimaryColumn('uuid') id!: string;
  @Column('int', { array: true }) starCounts!: number[];
  @Column('int') reviewingFamilies!: number;
  @Column('jsonb') highlights!: Reputation['highlights'];
  @Column('text', { array: true }) careTypes!: CareType[];
  @Column('jsonb') record!: AttendanceRecord;
}
