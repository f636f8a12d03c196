import { Controller } from '@nestjs/common';
import { adRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { AdsService } from './ads.service';

type Routes = typeof adRoutes;

@Controller()
export class AdsController {
  constructor(private readonly ads: AdsService) {}

  @Handles(adRoutes.running)
  running(@Input() { query }: Call<Routes['running']>): Reply<Routes['running']> {
    return this.ads.page('running', query);
  }

  @Handles(adRoutes.all)
  all(@Input() { query }: Call<Routes['all']>): Reply<Routes['all']> {
    return this.ads.page('all', query);
  }

  @Handles(adRoutes.create)
  create(@Input() { caller, body }: Call<Routes['create']>): Reply<Routes['create']> {
    return this.ads.create(caller.id, body);
  }

  @Handles(adRoutes.change)
  change(@Input() { caller, params, body }: Call<Routes['change']>): Reply<Routes['change']> {
    return this.ads.change(caller.id, params.id, body);
  }

  @Handles(adRoutes.remove)
  remove(@Input() { caller, params }: Call<Routes['remove']>): Reply<Routes['remove']> {
    return this.ads.remove(caller.id, params.id);
  }
}
