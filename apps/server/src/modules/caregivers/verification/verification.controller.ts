import { Controller } from '@nestjs/common';
import { verificationRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { VerificationService, type Seen } from './verification.service';
import { VerificationViews } from './verification.views';

const { queue, badges, verify, reject, requestScan, amend, takeBack } = verificationRoutes;

function seenIn({ caller, params, body }: Call<typeof amend>): Seen {
  return { operatorId: caller.id, id: params.id, version: body.version };
}

@Controller()
export class VerificationController {
  constructor(
    private readonly views: VerificationViews,
    private readonly verification: VerificationService
  ) {}

  @Handles(queue)
  queue(@Input() { query }: Call<typeof queue>): Reply<typeof queue> {
    return this.views.queue(query);
  }

  @Handles(badges)
  badges(@Input() { query }: Call<typeof badges>): Reply<typeof badges> {
    return this.views.badges(query);
  }

  @Handles(verify)
  verify(@Input() call: Call<typeof verify>): Reply<typeof verify> {
    return this.verification.verify(seenIn(call), call.body);
  }

  @Handles(reject)
  reject(@Input() call: Call<typeof reject>): Reply<typeof reject> {
    return this.verification.reject(seenIn(call), call.body.reason);
  }

  @Handles(requestScan)
  requestScan(@Input() call: Call<typeof requestScan>): Reply<typeof requestScan> {
    return this.verification.requestScan(seenIn(call), call.body.reason);
  }

  @Handles(amend)
  amend(@Input() call: Call<typeof amend>): Reply<typeof amend> {
    return this.verification.amend(seenIn(call), call.body);
  }

  @Handles(takeBack)
  takeBack(@Input() call: Call<typeof takeBack>): Reply<typeof takeBack> {
    return this.verification.takeBack(seenIn(call), call.body.reason);
  }
}
