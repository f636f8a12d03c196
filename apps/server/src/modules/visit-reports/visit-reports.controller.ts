import { Controller } from '@nestjs/common';
import { visitReportRoutes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { VisitReportViews } from './visit-report.views';
import { VisitReportsService } from './visit-reports.service';

const { read, send, readAsOperator } = visitReportRoutes;

@Controller()
export class VisitReportsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly reports: VisitReportsService,
    private readonly views: VisitReportViews
  ) {}

  @Handles(read)
  read(@Input() { caller, params }: Call<typeof read>): Reply<typeof read> {
    return this.views.forMember(this.database, caller.id, params.id);
  }

  @Handles(send)
  async send(@Input() { caller, params, body }: Call<typeof send>): Reply<typeof send> {
    await this.database.transaction((tx) => this.reports.send(tx, caller.id, params.id, body));
    return this.views.forMember(this.database, caller.id, params.id);
  }

  @Handles(readAsOperator)
  readAsOperator(@Input() { params }: Call<typeof readAsOperator>): Reply<typeof readAsOperator> {
    return this.views.forOperator(this.database, params.id);
  }
}
