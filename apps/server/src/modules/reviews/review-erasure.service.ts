import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { accountAnonymising } from '#modules/accounts';
import { EventsService, type Tx } from '#platform';
import { namesFamily } from './anonymity/family-details.rules';
import { identityOf } from './anonymity/family-identity';
import { Review } from './review.entity';

const NO_PRIVATE_WORDS = { privateNote: '', wordToOperators: '' };

/** A deleted client's reviews stay, without whatever names the family. A caregiver's replies go. */
@Injectable()
export class ReviewErasureService implements OnModuleInit {
  constructor(private readonly events: EventsService) {}

  onModuleInit(): void {
    this.events.on(accountAnonymising, (tx, member) =>
      member.role === 'client'
        ? this.anonymise(tx, member)
        : tx.manager.update(
            Review,
            { caregiverId: member.userId },
            { reply: null, ...NO_PRIVATE_WORDS }
          )
    );
  }

  dropAllWords(tx: Tx, clientId: string): Promise<void> {
    return this.dropWords(tx, sql`client_id = ${clientId}`);
  }

  private async anonymise(
    tx: Tx,
    { userId, former }: typeof accountAnonymising.facts
  ): Promise<void> {
    // This also locks the rows, so that no reply arrives unchecked.
    await tx.manager.update(Review, { clientId: userId }, NO_PRIVATE_WORDS);
    const identity = await identityOf(tx, userId);
    identity.names.push(former.displayName);
    const telling = (await tx.manager.findBy(Review, { clientId: userId })).filter(
      (review) =>
        review.namesFamily ||
        [review.text, review.reply].some((text) => namesFamily(text, identity))
    );
    await this.dropWords(tx, sql`id = ANY(${telling.map(({ id }) => id)})`);
  }

  /** A review and its reply go together, since either can give the other away. */
  private async dropWords(tx: Tx, chosen: Sql): Promise<void> {
    await tx.rows(sql`
      UPDATE reviews SET text = '', reply = NULL, words_withdrawn = true
      WHERE ${chosen} AND (text <> '' OR reply IS NOT NULL)`);
  }
}
