import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A client was asked to review this session. */
@Entity('review_prompts')
export class ReviewPrompt {
  @PrimaryColumn('uuid') sessionId!: string;
  @Column('uuid') bookingId!: string;
  @Column('uuid') clientId!: string;
  @Column('timestamptz') sessionStart!: Date;
  @Column('boolean') open!: boolean;
}
