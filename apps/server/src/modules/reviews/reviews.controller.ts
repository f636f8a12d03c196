import { Controller } from '@nestjs/common';
import { reviewRoutes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, Refusal, type Call, type Reply } from '#platform';
import { OwnReviewViews } from './own-review.views';
import { ReviewPromptsService } from './review-prompts.service';
import { PublicReviewViews } from './public-review.views';
import { ReviewsService } from './reviews.service';

type Routes = typeof reviewRoutes;

@Controller()
export class ReviewsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly reviews: ReviewsService,
    private readonly prompts: ReviewPromptsService,
    private readonly ownViews: OwnReviewViews,
    private readonly publicViews: PublicReviewViews
  ) {}

  @Handles(reviewRoutes.ofSession)
  ofSession(@Input() { caller, params }: Call<Routes['ofSession']>): Reply<Routes['ofSession']> {
    return this.ownViews.ofSession(caller.id, params.id);
  }

  @Handles(reviewRoutes.submit)
  async submit(@Input() { caller, params, body }: Call<Routes['submit']>): Reply<Routes['submit']> {
    await this.reviews.submit(caller.id, params.id, body);
    return this.ownViews.ofSession(caller.id, params.id);
  }

  @Handles(reviewRoutes.edit)
  async edit(@Input() { caller, params, body }: Call<Routes['edit']>): Reply<Routes['edit']> {
    await this.reviews.edit(caller.id, params.id, body);
    return this.ownViews.ofSession(caller.id, params.id);
  }

  @Handles(reviewRoutes.mine)
  mine(@Input() { caller, query }: Call<Routes['mine']>): Reply<Routes['mine']> {
    return this.ownViews.reviewed(caller.id, query);
  }

  @Handles(reviewRoutes.prompt)
  async prompt(@Input() { caller }: Call<Routes['prompt']>): Reply<Routes['prompt']> {
    return { session: await this.ownViews.prompted(caller.id) };
  }

  @Handles(reviewRoutes.dismissPrompt)
  async dismissPrompt(
    @Input() { caller, params }: Call<Routes['dismissPrompt']>
  ): Reply<Routes['dismissPrompt']> {
    await this.database.transaction(async (tx) => {
      const wasAsked = await this.prompts.close(tx, caller.id, params.id);
      if (!wasAsked) throw Refusal.notFound('reminder');
    });
  }

  @Handles(reviewRoutes.reputation)
  reputation(@Input() { caller, params }: Call<Routes['reputation']>): Reply<Routes['reputation']> {
    return this.publicViews.reputation(caller, params.id);
  }

  @Handles(reviewRoutes.list)
  list(@Input() { caller, params, query }: Call<Routes['list']>): Reply<Routes['list']> {
    return this.publicViews.list(caller, params.id, query);
  }

  @Handles(reviewRoutes.checkReview)
  async checkReview(
    @Input() { caller, body }: Call<Routes['checkReview']>
  ): Reply<Routes['checkReview']> {
    return { details: await this.reviews.detailsInReview(caller.id, body.text) };
  }

  @Handles(reviewRoutes.checkReply)
  async checkReply(
    @Input() { caller, params, body }: Call<Routes['checkReply']>
  ): Reply<Routes['checkReply']> {
    return { details: await this.reviews.detailsInReply(caller.id, params.id, body.text) };
  }

  @Handles(reviewRoutes.reply)
  reply(@Input() { caller, params, body }: Call<Routes['reply']>): Reply<Routes['reply']> {
    return this.reviews.reply(caller.id, params.id, body.text, body.version);
  }
}
