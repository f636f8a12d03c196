import type { ApplicationStatus } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('applications')
export class Application {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') jobId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') status!: ApplicationStatus;
  @Column('boolean') invited!: boolean;
  @Column('boolean') askedAgain!: boolean;
  @Column('integer') rate!: number;
  @Column('text') note!: string;
  @Column('text') invitationNote!: string;
  @Column('timestamptz') createdAt!: Date;
}
