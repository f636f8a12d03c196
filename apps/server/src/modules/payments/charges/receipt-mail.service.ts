import { Injectable, type OnModuleInit } from '@nestjs/common';
import { FORMER_MEMBER } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { accountErased, emailLeaving, MembersService } from '#modules/accounts';
import { EventsService, OutboxService, type Tx } from '#platform';
import type { Charge } from './charge.entity';

const IN_THE_APP = 'Every step of this payment is in the app, under Payment history.';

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

  /** It still goes if the caregiver leaves before it is sent, without her name. */
  async send(
    tx: Tx,
    { id, payerId, payeeId }: Charge,
    subject: string,
    write: (caregiverName?: string) => string
  ): Promise<void> {
    const aboutId = payeeId ?? undefined;
    const name = aboutId && (await this.members.get(tx, aboutId)).displayName;
    const parting = await tx.row<{ email: string }>(
      sql`DELETE FROM parting_receipts WHERE charge_id = ${id} RETURNING email`
    );
    const ending = parting ? '' : `\n\n${IN_THE_APP}`;
    const letter = {
      subject,
      text: write(name) + ending,
      namelessText: write(FORMER_MEMBER) + ending,
    };
    return parting
      ? this.outbox.send(tx, [{ channel: 'mail', recipient: parting.email, ...letter }], {
          aboutId,
        })
      : this.members.mail(tx, payerId, { ...letter, aboutId });
  }
}
