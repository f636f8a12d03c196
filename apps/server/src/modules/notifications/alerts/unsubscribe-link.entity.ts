import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Works while the member has the address to which it was mailed. */
@Entity('unsubscribe_links')
export class UnsubscribeLink {
  @PrimaryColumn('text') token!: string;
  @Column('uuid') userId!: string;
  @Column('text') emailDigest!: string;
  /** Whoever reads this unconfirmed address wants no more. */
  @Column('boolean') disowned!: boolean;
}
