import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { countText, reviewSignature } from '@tendnest/shared';
import { IsNull, type FindOptionsWhere } from 'typeorm';
import { lockUser, MembersService, User } from '#modules/accounts';
import { CareSession } from '#modules/bookings';
import { NotificationsService } from '#modules/notifications';
import { DatabaseService, EventsService, newId, Refusal, violates, type Tx } from '#platform';
import { familyDetailsIn, namesFamily } from './anonymity/family-details.rules';
import { identityOf } from './anonymity/family-identity';
import { whyNotEditable } from './edit-window.rules';
import { fitted, type SentOpinion } from './opinion.rules';
import { PublicReviewViews } from './public-review.views';
import { ReviewPromptsService } from './review-prompts.service';
import { Review } from './review.entity';
import { ReviewTotalsService } from './review-totals.service';
import { operatorsAddressed, reviewWorded } from './reviews.events';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly members: MembersService,
    private readonly notifications: NotificationsService,
    private readonly prompts: ReviewPromptsService,
    private readonly publicViews: PublicReviewViews,
    private readonly totals: ReviewTotalsService
  ) {}

  submit(clientId: string, sessionId: string, opinion: SentOpinion): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockUser(tx, clientId);
      const session = await tx.manager.findOneBy(CareSession, { id: sessionId, clientId });
      if (!session) throw Refusal.notFound('session');
      if (session.status !== 'completed') {
        throw Refusal.conflict('not_completed', 'Only a completed session can be reviewed.');
      }
      const { caregiverId, careType } = session;
      const review = { ...fitted(opinion, careType), sessionId, clientId, caregiverId, careType };
      const id = newId();
      await tx.manager
        .insert(Review, {
          ...review,
          id,
          createdAt: tx.now,
          namesFamily: namesFamily(review.text, await identityOf(tx, clientId)),
        })
        .catch((error: unknown) => {
          if (!violates(error, 'reviews_one_per_session')) throw error;
          throw Refusal.conflict('already_reviewed', "You've already reviewed this session.");
        });
      await this.events.emit(tx, reviewWorded, { kind: 'review', id, words: review.text });
      if (review.wordToOperators) await this.events.emit(tx, operatorsAddressed, review);
      await this.totals.recount(tx, caregiverId);
      await this.prompts.close(tx, clientId, sessionId);
      await this.tellCaregiver(tx, review, 'review_received', 'You have a new review');
    });
  }

  edit(clientId: string, sessionId: string, opinion: SentOpinion): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockUser(tx, clientId);
      const review = await this.lock(tx, { sessionId, clientId });
      const obstacle = whyNotEditable(review, tx.now);
      if (obstacle) throw Refusal.conflict('review_final', obstacle);
      const { privateNote, wordToOperators, ...change } = fitted(opinion, review.careType, review);
      await this.changePrivateWords(tx, review, { privateNote, wordToOperators });
      if (isDeepStrictEqual({ ...review, ...change }, { ...review })) return;
      await tx.manager.update(Review, review.id, {
        ...change,
        namesFamily: namesFamily(change.text, await identityOf(tx, clientId)),
        edited: true,
        version: review.version + 1,
      });
      await this.events.emit(tx, reviewWorded, {
        kind: 'review',
        id: review.id,
        words: change.text,
      });
      await this.totals.recount(tx, review.caregiverId);
      if (opinion.stars === review.stars) return;
      await this.tellCaregiver(
        tx,
        { ...review, ...change },
        'review_changed',
        'A review has changed'
      );
    });
  }

  reply(caregiverId: string, id: string, reply: string, seenVersion?: number): Promise<void> {
    return this.database.transaction(async (tx) => {
      const review = await this.lock(tx, { id, caregiverId, removed: false });
      if (review.repliedAt) {
        throw Refusal.conflict('already_replied', "You've already replied to this review.");
      }
      if (!(await tx.manager.existsBy(User, { id: review.clientId, deletedAt: IsNull() }))) {
        throw Refusal.conflict('author_left', "This family has left Tendnest, so you can't reply.");
      }
      if (seenVersion && seenVersion !== review.version) {
        throw Refusal.changedSinceSeen(
          'review',
          await this.publicViews.received(tx, caregiverId, id)
        );
      }
      await tx.manager.update(Review, id, {
        reply,
        repliedAt: tx.now,
        namesFamily:
          review.namesFamily || namesFamily(reply, await identityOf(tx, review.clientId)),
      });
      await this.events.emit(tx, reviewWorded, { kind: 'reply', id, words: reply });
      const { displayName } = await this.members.get(tx, caregiverId);
      await this.notifications.send(tx, [review.clientId], {
        kind: 'review_replied',
        title: 'Your review has a reply',
        body: `${displayName} replied to your review.`,
        subject: { type: 'review_request', id: review.sessionId },
        aboutId: caregiverId,
      });
    });
  }

  async detailsInReview(clientId: string, draft: string): Promise<string[]> {
    return familyDetailsIn(draft, await identityOf(this.database, clientId));
  }

  async detailsInReply(caregiverId: string, id: string, draft: string): Promise<string[]> {
    const review = await this.database.manager.findOneBy(Review, { id, caregiverId });
    if (!review) throw Refusal.notFound('review');
    return familyDetailsIn(draft, await identityOf(this.database, review.clientId, caregiverId));
  }

  /** An operator's decision. Neither author nor caregiver can remove anything. */
  async setVisibility(
    tx: Tx,
    id: string,
    change: Partial<Pick<Review, 'removed' | 'replyRemoved'>>
  ): Promise<void> {
    const review = await this.lock(tx, { id });
    await tx.manager.update(Review, id, change);
    const { removed = review.removed } = change;
    if (removed === review.removed) return;
    await this.totals.recount(tx, review.caregiverId);
    const title = `A review of you was ${removed ? 'removed' : 'restored'}`;
    await this.tellCaregiver(tx, review, 'review_moderated', title);
  }

  /** Nobody else can tell that these changed, so they do not mark the review as edited. */
  private async changePrivateWords(
    tx: Tx,
    review: Review,
    words: Pick<Review, 'privateNote' | 'wordToOperators'>
  ): Promise<void> {
    await tx.manager.update(Review, review.id, words);
    if (words.wordToOperators !== review.wordToOperators) {
      await this.events.emit(tx, operatorsAddressed, { ...review, ...words });
    }
    if (words.privateNote && words.privateNote !== review.privateNote) {
      await this.tellCaregiver(tx, review, 'review_note', 'A review has a private note for you');
    }
  }

  private async lock(tx: Tx, where: FindOptionsWhere<Review>): Promise<Review> {
    const review = await tx.manager.findOne(Review, { where, lock: { mode: 'for_no_key_update' } });
    if (!review) throw Refusal.notFound('review');
    return review;
  }

  private async tellCaregiver(
    tx: Tx,
    { clientId, caregiverId, stars }: Pick<Review, 'clientId' | 'caregiverId' | 'stars'>,
    kind: string,
    title: string
  ): Promise<void> {
    const { displayName } = await this.members.get(tx, clientId);
    await this.notifications.send(tx, [caregiverId], {
      kind,
      title,
      body: `${reviewSignature(displayName)} gave you ${countText(stars, 'star')}.`,
      subject: { type: 'my_reviews' },
      aboutId: clientId,
    });
  }
}
