import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { accountClosing } from '#modules/accounts';
import { EventsService, type Tx } from '#platform';
import { redacted } from './redaction.rules';
import { Review } from './review.entity';

/** A deleted client's reviews stay, without whatever names the family. A caregiver's replies go. */
@Injectable()
export class ReviewErasureService implements OnModuleInit {
  constructor(private readonly events: EventsService) {}

  onModuleInit(): void {
    this.events.on(accountClosing, (tx, member) =>
      member.role === 'client'
        ? this.anonymise(tx, member)
        : tx.manager.update(Review, { caregiverId: member.userId }, { reply: null })
    );
  }

  private async anonymise(tx: Tx, { userId, former }: typeof accountClosing.facts): Promise<void> {
    const { dependants, streets } = await tx.one<{ dependants: string[]; streets: string[] }>(sql`
      SELECT ARRAY(SELECT name FROM dependants WHERE client_id = ${userId}) AS dependants,
        ARRAY(SELECT street FROM client_profiles WHERE user_id = ${userId}
          UNION SELECT street FROM jobs WHERE client_id = ${userId}) AS streets`);
    const names = [former.displayName, ...dependants];
    const phrases = [former.email, former.phone, ...streets].flatMap((phrase) => phrase || []);
    for (const review of await tx.manager.findBy(Review, { clientId: userId })) {
      const text = redacted(review.text, names, phrases);
      if (text !== review.text) await tx.manager.update(Review, review.id, { text });
    }
  }
}
