import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('one_time_codes')
export class OneTimeCode {
  /** A digest of its purpose and address. */
  @PrimaryColumn('text') key!: string;
  @Column('text') codeHash!: string;
  @Column('int') tries!: number;
  @Column('timestamptz') expiresAt!: Date;
}
