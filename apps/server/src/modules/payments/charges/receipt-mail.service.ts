import { Injectable, type OnModuleInit } from '@nestjs/common';
import { FORMER_MEMBER, MINUTE_MS } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { accountErased, emailLeaving, MembersService, User } from '#modules/accounts';
import { EventsService, OutboxService, type Tx } from '#platform';
import type { Charge } from './charge.entity';

const IN_THE_APP = 'Every step of this payment is in the app, under Payment history.';
const WAITS_FOR_MORE_MS = 5 * MINUTE_MS;

export type ReceiptWriter = (caregiverName?: string) => string;

const waitingKey = ({ reference }: Charge): string => `receipt:${reference}`;

/** Deleting an account can cost a late fee, which is captured only after the email has been erased. */
@Injectable()
export class ReceiptMailService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly members: MembersService,
    private readonly outbox: OutboxService
  ) {}

  onModuleInit(): void {
    this.events.on(emailLeaving, (tx, { userId, email }) =>
      tx.rows(sql`
        INSERT INTO parting_receipts
        SELECT id, ${email} FROM charges
        WHERE payer_id = ${userId} AND captured_amount = 0`)
    );
    // By now the sessions are cancelled, and the address is kept only for what is about to be captured.
    this.events.on(accountErased, (tx, { userId }) =>
      tx.rows(sql`
        DELETE FROM parting_receipts USING charges
        WHERE charges.id = charge_id AND payer_id = ${userId}
          AND (coalesce(due_amount, 0) = 0 OR owed_amount > 0 OR disputed OR given_up)`)
    );
  }

  /**
   * It still goes if the caregiver leaves before it is sent, without her name. With more to come it
   * waits a little to be recalled, and so goes by itself if that charge fails or has no answer.
   */
  async send(
    tx: Tx,
    charge: Charge,
    subject: string,
    write: ReceiptWriter,
    isMoreToCome = false
  ): Promise<void> {
    const aboutId = charge.payeeId ?? undefined;
    const name = aboutId && (await this.members.get(tx, aboutId)).displayName;
    const parting = await tx.row<{ email: string }>(
      sql`DELETE FROM parting_receipts WHERE charge_id = ${charge.id} RETURNING email`
    );
    const reader =
      parting ?? (await tx.manager.findOneBy(User, { id: charge.payerId, emailConfirmed: true }));
    if (!reader?.email) return;
    const ending = parting ? '' : `\n\n${IN_THE_APP}`;
    const letter = {
      subject,
      text: write(name) + ending,
      namelessText: write(FORMER_MEMBER) + ending,
    };
    await this.outbox.send(tx, [{ channel: 'mail', recipient: reader.email, ...letter }], {
      aboutId,
      ...(isMoreToCome && !parting && { key: waitingKey(charge), afterMs: WAITS_FOR_MORE_MS }),
    });
  }

  /** Drops the session's receipt that waits for a further charge, if any, and gives its subject. */
  recall(tx: Tx, charge: Charge): Promise<string | undefined> {
    return this.outbox.recall(tx, waitingKey(charge));
  }
}
