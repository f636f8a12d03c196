import { Column, PrimaryColumn } from 'typeorm';

/** A row that is committed before the provider is called, and whose id names it there. */
export abstract class ProviderOperation {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  checkAt!: Date | null;

  /** A webhook that arrives during a look-up brings another look-up. */
  @Column('integer', { name: 'prompts' })
  webhookCount!: number;
}
