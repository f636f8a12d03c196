import { Controller } from '@nestjs/common';
import { quickCareRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { QuickCareAlertsService } from './quick-care-alerts.service';
import { QuickCareOffersService } from './quick-care-offers.service';
import { QuickCareRequestsService } from './quick-care-requests.service';

const { outlook, request, status, retryHold, checkHold, alerts, offer, accept } = quickCareRoutes;

@Controller()
export class QuickCareController {
  constructor(
    private readonly requests: QuickCareRequestsService,
    private readonly offers: QuickCareOffersService,
    private readonly alerts: QuickCareAlertsService
  ) {}

  @Handles(outlook)
  outlook(@Input() { caller, body }: Call<typeof outlook>): Reply<typeof outlook> {
    return this.requests.outlook(caller.id, body);
  }

  @Handles(request)
  request(@Input() { caller, body }: Call<typeof request>): Reply<typeof request> {
    return this.requests.make(caller.id, body);
  }

  @Handles(status)
  status(@Input() { caller, params }: Call<typeof status>): Reply<typeof status> {
    return this.requests.status(caller.id, params.id);
  }

  @Handles(retryHold)
  retry(@Input() { caller, params, body }: Call<typeof retryHold>): Reply<typeof retryHold> {
    return this.requests.retryHold(caller.id, params.id, body);
  }

  @Handles(checkHold)
  check(@Input() { caller, params }: Call<typeof checkHold>): Reply<typeof checkHold> {
    return this.requests.checkHold(caller.id, params.id);
  }

  @Handles(alerts)
  listAlerts(@Input() { caller }: Call<typeof alerts>): Reply<typeof alerts> {
    return this.alerts.list(caller.id);
  }

  @Handles(offer)
  offer(@Input() { caller, params }: Call<typeof offer>): Reply<typeof offer> {
    return this.offers.read(caller.id, params.id);
  }

  @Handles(accept)
  accept(@Input() { caller, params, body }: Call<typeof accept>): Reply<typeof accept> {
    return this.offers.accept(caller.id, params.id, body.arrivalMin);
  }
}
