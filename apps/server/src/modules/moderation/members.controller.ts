import { Controller } from '@nestjs/common';
import { memberDeskRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { AttendanceRecords } from '#modules/reviews';
import { MemberActions } from './member-actions';
import { MemberViews } from './member-views';

type Routes = typeof memberDeskRoutes;

@Controller()
export class MembersController {
  constructor(
    private readonly views: MemberViews,
    private readonly actions: MemberActions,
    private readonly attendance: AttendanceRecords
  ) {}

  @Handles(memberDeskRoutes.find)
  find(@Input() { query }: Call<Routes['find']>): Reply<Routes['find']> {
    return this.views.find(query);
  }

  @Handles(memberDeskRoutes.read)
  read(@Input() { params }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.views.read(params.id);
  }

  @Handles(memberDeskRoutes.suspend)
  suspend(@Input() { caller, params, body }: Call<Routes['suspend']>): Reply<Routes['suspend']> {
    return this.actions.changeStanding(caller.id, params.id, 'suspend', body.reason);
  }

  @Handles(memberDeskRoutes.reinstate)
  reinstate(
    @Input() { caller, params, body }: Call<Routes['reinstate']>
  ): Reply<Routes['reinstate']> {
    return this.actions.changeStanding(caller.id, params.id, 'restore', body.reason);
  }

  @Handles(memberDeskRoutes.confirmEmail)
  confirmEmail(
    @Input() { caller, params, body }: Call<Routes['confirmEmail']>
  ): Reply<Routes['confirmEmail']> {
    return this.actions.confirmEmail(caller.id, params.id, body.reason);
  }

  @Handles(memberDeskRoutes.incidents)
  incidents(@Input() { params, query }: Call<Routes['incidents']>): Reply<Routes['incidents']> {
    return this.attendance.incidents(params.id, query);
  }

  @Handles(memberDeskRoutes.excuse)
  excuse(@Input() { caller, params, body }: Call<Routes['excuse']>): Reply<Routes['excuse']> {
    return this.actions.excuse(caller.id, params.id, body.reason);
  }
}
