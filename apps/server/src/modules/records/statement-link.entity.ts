import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Lets a browser, which has no sign-in, open one year's statement. Its id is the member's. */
@Entity('statement_links')
export class StatementLink {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') digest!: string;
  @Column('integer') year!: number;
  @Column('timestamptz') expiresAt!: Date;
}
