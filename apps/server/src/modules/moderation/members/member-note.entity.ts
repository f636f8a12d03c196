import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('member_notes')
export class MemberNote {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') memberId!: string;
  @Column('uuid') operatorId!: string;
  @Column('text') text!: string;
  @Column('timestamptz') createdAt!: Date;
}
