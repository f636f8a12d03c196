import { Controller } from '@nestjs/common';
import { applicationRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { ApplicationsService } from './applications.service';
import { CaregiverJobViews } from '../views/caregiver-job.views';
import { ClientJobViews } from '../views/client-job.views';

const { offer, apply, withdraw, mine, openJobs, invite, applicants, decline } = applicationRoutes;

@Controller()
export class ApplicationsController {
  constructor(
    private readonly applications: ApplicationsService,
    private readonly caregiverViews: CaregiverJobViews,
    private readonly clientViews: ClientJobViews
  ) {}

  @Handles(offer)
  offer(@Input() { caller, params }: Call<typeof offer>): Reply<typeof offer> {
    return this.caregiverViews.offer(caller.id, params.id);
  }

  @Handles(apply)
  apply(@Input() { caller, params, body }: Call<typeof apply>): Reply<typeof apply> {
    return this.applications.apply(caller.id, params.id, body);
  }

  @Handles(withdraw)
  withdraw(@Input() { caller, params }: Call<typeof withdraw>): Reply<typeof withdraw> {
    return this.applications.withdraw(caller.id, params.id);
  }

  @Handles(mine)
  mine(@Input() { caller, query }: Call<typeof mine>): Reply<typeof mine> {
    return this.caregiverViews.applications(caller.id, query);
  }

  @Handles(openJobs)
  openJobs(@Input() { caller, params }: Call<typeof openJobs>): Reply<typeof openJobs> {
    return this.clientViews.openJobs(caller.id, params.id);
  }

  @Handles(invite)
  invite(@Input() { caller, params, body }: Call<typeof invite>): Reply<typeof invite> {
    return this.applications.invite(caller.id, params.id, body.caregiverId, body.note);
  }

  @Handles(applicants)
  applicants(
    @Input() { caller, params, query }: Call<typeof applicants>
  ): Reply<typeof applicants> {
    return this.clientViews.applicants(caller.id, params.id, query);
  }

  @Handles(decline)
  decline(@Input() { caller, params }: Call<typeof decline>): Reply<typeof decline> {
    return this.applications.decline(caller.id, params.id);
  }
}
