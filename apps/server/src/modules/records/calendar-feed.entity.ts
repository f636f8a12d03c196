import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Its id is the member's. The token is kept whole, so that its address can be shared again. */
@Entity('calendar_feeds')
export class CalendarFeed {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') token!: string;
}
