import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A caregiver who was told of a request that is still open. */
@Entity('quick_care_alerts')
export class QuickCareAlert {
  @PrimaryColumn('uuid') caregiverId!: string;
  @PrimaryColumn('uuid') jobId!: string;
  /** No SMS or mail goes to them, because the client's allowance for the day is spent. */
  @Column('boolean') overAllowance!: boolean;
}
