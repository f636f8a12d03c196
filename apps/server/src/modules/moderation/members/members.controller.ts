import { Controller } from '@nestjs/common';
import { memberOperatorRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { AttendanceRecordsService } from '#modules/reviews';
import { MemberActionsService } from './member-actions.service';
import { MemberViews } from './member.views';

type Routes = typeof memberOperatorRoutes;

@Controller()
export class MembersController {
  constructor(
    private readonly views: MemberViews,
    private readonly actions: MemberActionsService,
    private readonly attendance: AttendanceRecordsService
  ) {}

  @Handles(memberOperatorRoutes.find)
  find(@Input() { query }: Call<Routes['find']>): Reply<Routes['find']> {
    return this.views.find(query);
  }

  @Handles(memberOperatorRoutes.read)
  read(@Input() { params }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.views.read(params.id);
  }

  @Handles(memberOperatorRoutes.suspensionPreview)
  suspensionPreview(
    @Input() { params }: Call<Routes['suspensionPreview']>
  ): Reply<Routes['suspensionPreview']> {
    return this.actions.previewSuspension(params.id);
  }

  @Handles(memberOperatorRoutes.suspend)
  suspend(@Input() { caller, params, body }: Call<Routes['suspend']>): Reply<Routes['suspend']> {
    return this.actions.changeStanding(caller.id, params.id, 'suspend', body);
  }

  @Handles(memberOperatorRoutes.reinstate)
  reinstate(
    @Input() { caller, params, body }: Call<Routes['reinstate']>
  ): Reply<Routes['reinstate']> {
    return this.actions.changeStanding(caller.id, params.id, 'restore', body);
  }

  @Handles(memberOperatorRoutes.confirmEmail)
  confirmEmail(
    @Input() { caller, params, body }: Call<Routes['confirmEmail']>
  ): Reply<Routes['confirmEmail']> {
    return this.actions.confirmEmail(caller.id, params.id, body.reason);
  }

  @Handles(memberOperatorRoutes.incidents)
  incidents(@Input() { params, query }: Call<Routes['incidents']>): Reply<Routes['incidents']> {
    return this.attendance.incidents(params.id, query);
  }

  @Handles(memberOperatorRoutes.excuse)
  excuse(@Input() { caller, params, body }: Call<Routes['excuse']>): Reply<Routes['excuse']> {
    return this.actions.excuse(caller.id, params.id, body.reason);
  }
}
