import { Column, Entity, PrimaryColumn } from 'typeorm';

/** How much of one rate limit one subject has used. */
@Entity('rate_limits')
export class SpentAllowance {
  @PrimaryColumn('text') key!: string;
  @Column('bigint') spent!: number;
  @Column('timestamptz') resetsAt!: Date;
}
