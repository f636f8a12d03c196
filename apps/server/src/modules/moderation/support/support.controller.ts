import { Controller } from '@nestjs/common';
import { supportRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { SupportService } from './support.service';
import { SupportViews } from './support.views';

type Routes = typeof supportRoutes;

@Controller()
export class SupportController {
  constructor(
    private readonly support: SupportService,
    private readonly views: SupportViews
  ) {}

  @Handles(supportRoutes.write)
  write(@Input() { caller, body }: Call<Routes['write']>): Reply<Routes['write']> {
    return this.support.write({ memberId: caller.id }, body.text, caller.id);
  }

  @Handles(supportRoutes.mine)
  mine(@Input() { caller, query }: Call<Routes['mine']>): Reply<Routes['mine']> {
    return this.views.of(caller.id, query);
  }

  @Handles(supportRoutes.queue)
  queue(@Input() { query }: Call<Routes['queue']>): Reply<Routes['queue']> {
    return this.views.queue(query);
  }

  @Handles(supportRoutes.close)
  close(@Input() { caller, params, body }: Call<Routes['close']>): Reply<Routes['close']> {
    return this.support.close(caller.id, params.id, body.answer);
  }
}
