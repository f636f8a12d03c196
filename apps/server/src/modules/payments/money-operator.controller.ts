import { Controller, StreamableFile } from '@nestjs/common';
import { dateText, moneyOperatorRoutes } from '@tendnest/shared';
import { AuditLogService } from '#modules/operators';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { ConcernActionsService } from './concerns/concern-actions.service';
import { ConcernRetriesService } from './concerns/concern-retries.service';
import { LedgerReportsService } from './ledger/ledger-reports.service';

type Routes = typeof moneyOperatorRoutes;

@Controller()
export class MoneyOperatorController {
  constructor(
    private readonly database: DatabaseService,
    private readonly auditLog: AuditLogService,
    private readonly actions: ConcernActionsService,
    private readonly retries: ConcernRetriesService,
    private readonly ledger: LedgerReportsService
  ) {}

  @Handles(moneyOperatorRoutes.concerns)
  concerns(@Input() { query }: Call<Routes['concerns']>): Reply<Routes['concerns']> {
    return this.actions.list(query);
  }

  @Handles(moneyOperatorRoutes.retry)
  retry(@Input() { caller, params }: Call<Routes['retry']>): Reply<Routes['retry']> {
    return this.retries.retry(caller.id, params.id);
  }

  @Handles(moneyOperatorRoutes.writeOff)
  writeOff(@Input() { caller, params, body }: Call<Routes['writeOff']>): Promise<void> {
    return this.actions.writeOff(caller.id, params.id, body.reason);
  }

  @Handles(moneyOperatorRoutes.keep)
  keep(@Input() { caller, params, body }: Call<Routes['keep']>): Promise<void> {
    return this.actions.keep(caller.id, params.id, body.reason);
  }

  @Handles(moneyOperatorRoutes.settle)
  settle(@Input() { caller, params, body }: Call<Routes['settle']>): Promise<void> {
    return this.actions.settle(caller.id, params.id, body.reason);
  }

  @Handles(moneyOperatorRoutes.ledger)
  ledgerPage(@Input() { query }: Call<Routes['ledger']>): Reply<Routes['ledger']> {
    return this.ledger.page(query);
  }

  @Handles(moneyOperatorRoutes.ledgerExport)
  async ledgerExport(
    @Input() { caller, query }: Call<Routes['ledgerExport']>
  ): Promise<StreamableFile> {
    const summary = `Exported the ledger from ${dateText(query.from)} to ${dateText(query.to)}`;
    await this.database.transaction((tx) =>
      this.auditLog.record(tx, caller.id, { action: 'ledger.export', summary })
    );
    return new StreamableFile(this.ledger.csv(caller.id, query), {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="tendnest-ledger-${query.from}-to-${query.to}.csv"`,
    });
  }
}
