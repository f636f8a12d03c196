import type {
  Address,
  CancelScope,
  MemberSide,
  PaymentOutcome,
  ProposalStatus,
} from '@tendnest/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A change that one side has put to the other. A term that is null stays as it is. */
@Entity('proposals')
export class Proposal {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') sessionId!: string;
  @Column('uuid') bookingId!: string;
  @Column('uuid') clientId!: string;
  @Column('uuid') caregiverId!: string;
  @Column('text') proposedBy!: MemberSide;
  @Column('text') scope!: CancelScope;
  /** When its session was to start, from which `rest` counts. */
  @Column('timestamptz') sessionStart!: Date;

  @Column('timestamptz', { nullable: true }) startsAt!: Date | null;
  @Column('integer', { nullable: true }) durationMin!: number | null;
  @Column('integer', { nullable: true }) rate!: number | null;
  /** Kept only until the proposal closes. */
  @Column('jsonb', { nullable: true }) address!: Address | null;

  @Column('text') status!: ProposalStatus;
  /** How the holds of its latest acceptance stand. Null until both sides have agreed. */
  @Column('jsonb', { nullable: true }) payment!: PaymentOutcome | null;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') lapsesAt!: Date;
  @Column('timestamptz', { nullable: true }) closedAt!: Date | null;
  /** When it lapses, or at once when a bank has answered for one of its holds. */
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
}
