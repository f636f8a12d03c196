import type { CareType, ReviewHighlight, Shortcoming } from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('reviews')
export class Review {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') sessionId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') careType!: CareType;
  @Column('int') stars!: number;
  @Column('text', { array: true }) highlights!: ReviewHighlight[];
  @Column('text', { array: true }) shortcomings!: Shortcoming[];
  @Column('text') text!: string;
  @Column('text') privateNote!: string;
  @Column('text') wordToOperators!: string;
  /** Noted as the text and reply are written, since names and streets can change afterwards. */
  @Column('boolean') namesFamily!: boolean;
  /** Its author has left, and members see neither the text nor the reply. */
  @Column('boolean', { default: false }) wordsWithdrawn!: boolean;
  @Column('timestamptz') createdAt!: Date;
  @Column('boolean', { default: false }) edited!: boolean;
  @Column('int', { default: 1 }) version!: number;
  @Column('boolean', { default: false }) removed!: boolean;
  @Column('text', { nullable: true }) reply!: string | null;
  /** Stays set when the reply is removed or erased, so that there is never a second one. */
  @Column('timestamptz', { nullable: true }) repliedAt!: Date | null;
  @Column('boolean', { default: false }) replyRemoved!: boolean;
}
