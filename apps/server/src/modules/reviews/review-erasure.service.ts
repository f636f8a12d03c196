import { Injectable, type OnModuleInit } from '@nestjs/common';
import { accountAnonymising } from '#modules/accounts';
import { ClientProfile, Dependant } from '#modules/families';
import { Job } from '#modules/jobs';
import { EventsService, type Tx } from '#platform';
import { redacted } from './redaction.rules';
import { Review } from './review.entity';

/** A deleted client's reviews stay, without whatever names the family. A caregiver's replies go. */
@Injectable()
export class ReviewErasureService implements OnModuleInit {
  constructor(private readonly events: EventsService) {}

  onModuleInit(): void {
    this.events.on(accountAnonymising, (tx, member) =>
      member.role === 'client'
        ? this.anonymise(tx, member)
        : tx.manager.update(Review, { caregiverId: member.userId }, { reply: null })
    );
  }

  private async anonymise(
    tx: Tx,
    { userId, former }: typeof accountAnonymising.facts
  ): Promise<void> {
    const dependants = await tx.manager.findBy(Dependant, { clientId: userId });
    const homes = await tx.manager.findBy(ClientProfile, { userId });
    const jobs = await tx.manager.findBy(Job, { clientId: userId });
    const streets = new Set([...homes, ...jobs].map(({ street }) => street));
    const names = [former.displayName, ...dependants.map(({ name }) => name)];
    const phrases = [former.email, former.phone, ...streets].flatMap((phrase) => phrase || []);
    for (const review of await tx.manager.findBy(Review, { clientId: userId })) {
      const text = redacted(review.text, names, phrases);
      if (text !== review.text) await tx.manager.update(Review, review.id, { text });
    }
  }
}
