import { Controller } from '@nestjs/common';
import { reportRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { ReportDecisionsService } from './report-decisions.service';
import { ReportViews } from './report.views';
import { ReportsService } from './reports.service';

type Routes = typeof reportRoutes;

@Controller()
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly views: ReportViews,
    private readonly decisions: ReportDecisionsService
  ) {}

  @Handles(reportRoutes.file)
  file(@Input() { caller, body }: Call<Routes['file']>): Reply<Routes['file']> {
    return this.reports.file(caller.id, body);
  }

  @Handles(reportRoutes.queue)
  queue(@Input() { query }: Call<Routes['queue']>): Reply<Routes['queue']> {
    return this.views.queue(query);
  }

  @Handles(reportRoutes.read)
  read(@Input() { params }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.views.read(params.id);
  }

  @Handles(reportRoutes.remove)
  remove(@Input() { caller, params, body }: Call<Routes['remove']>): Reply<Routes['remove']> {
    return this.decisions.remove(caller.id, params.id, body.rule, body.reason);
  }

  @Handles(reportRoutes.dismiss)
  dismiss(@Input() { caller, params, body }: Call<Routes['dismiss']>): Reply<Routes['dismiss']> {
    return this.decisions.dismiss(caller.id, params.id, body.reason);
  }

  @Handles(reportRoutes.restore)
  restore(@Input() { caller, params, body }: Call<Routes['restore']>): Reply<Routes['restore']> {
    return this.decisions.restore(caller.id, params.id, body.reason);
  }
}
