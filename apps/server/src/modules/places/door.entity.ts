import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('doors')
export class Door {
  @PrimaryColumn('uuid') streetId!: string;
  @PrimaryColumn('text') numberKey!: string;
  @Column('text') number!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
}
