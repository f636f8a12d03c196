import { Controller } from '@nestjs/common';
import { bookingRequestRoutes } from '@tendnest/shared';
import { HeldJobsService } from '#modules/jobs';
import { Handles, Input, type Call, type Reply } from '#platform';
import { BookingRequestsService } from './booking-requests.service';
import { RequestAnswersService } from './request-answers.service';
import { RequestViews } from './request.views';

const { quote, make, open, read, retryHold, checkHold, withdraw } = bookingRequestRoutes;
const { accept, decline, counter, reserve } = bookingRequestRoutes;

@Controller()
export class BookingRequestsController {
  constructor(
    private readonly heldJobs: HeldJobsService,
    private readonly requests: BookingRequestsService,
    private readonly answers: RequestAnswersService,
    private readonly views: RequestViews
  ) {}

  @Handles(quote)
  quote(@Input() { caller, body }: Call<typeof quote>): Reply<typeof quote> {
    return this.requests.quote(caller.id, body);
  }

  @Handles(make)
  async make(@Input() { caller, body }: Call<typeof make>): Reply<typeof make> {
    const id = await this.requests.make(caller.id, body);
    await this.heldJobs.awaitHold(caller.id, id);
    return this.views.read(caller, id);
  }

  @Handles(open)
  open(@Input() { caller }: Call<typeof open>): Reply<typeof open> {
    return this.views.open(caller);
  }

  @Handles(read)
  read(@Input() { caller, params }: Call<typeof read>): Reply<typeof read> {
    return this.views.read(caller, params.id);
  }

  @Handles(retryHold)
  async retryHold(
    @Input() { caller, params, body }: Call<typeof retryHold>
  ): Reply<typeof retryHold> {
    await this.heldJobs.retryHold({ id: params.id, clientId: caller.id, direct: true }, body);
    await this.heldJobs.awaitHold(caller.id, params.id);
    return this.views.read(caller, params.id);
  }

  @Handles(checkHold)
  async checkHold(@Input() { caller, params }: Call<typeof checkHold>): Reply<typeof checkHold> {
    await this.heldJobs.awaitHold(caller.id, params.id);
    return this.views.read(caller, params.id);
  }

  @Handles(withdraw)
  async withdraw(@Input() { caller, params }: Call<typeof withdraw>): Reply<typeof withdraw> {
    await this.requests.withdraw(caller.id, params.id);
    return this.views.read(caller, params.id);
  }

  @Handles(accept)
  accept(@Input() { caller, params }: Call<typeof accept>): Reply<typeof accept> {
    return this.answers.accept(caller.id, params.id);
  }

  @Handles(decline)
  async decline(@Input() { caller, params, body }: Call<typeof decline>): Reply<typeof decline> {
    await this.answers.decline(caller.id, params.id, body.note);
    return this.views.read(caller, params.id);
  }

  @Handles(counter)
  async counter(@Input() { caller, params, body }: Call<typeof counter>): Reply<typeof counter> {
    await this.answers.counter(caller.id, params.id, body);
    return this.views.read(caller, params.id);
  }

  @Handles(reserve)
  reserve(@Input() { caller, params }: Call<typeof reserve>): Reply<typeof reserve> {
    return this.answers.reserve(caller.id, params.id);
  }
}
