import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('blocks')
export class Block {
  @PrimaryColumn('uuid') blockerId!: string;
  @PrimaryColumn('uuid') blockedId!: string;
  @Column('timestamptz') createdAt!: Date;
}
