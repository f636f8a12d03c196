import { Controller, Res, StreamableFile } from '@nestjs/common';
import { statementRoutes } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import {
  BACK_TO_APP,
  CurrencyService,
  Handles,
  Input,
  Refusal,
  sendPage,
  type Call,
  type Reply,
  type WebPage,
} from '#platform';
import { statementCsv, statementPage } from './statement-formats.rules';
import { StatementLinksService } from './statement-links.service';
import { TotalsViews } from './totals.views';

type Routes = typeof statementRoutes;

const EXPIRED: WebPage = {
  title: 'This link has expired',
  status: 404,
  body: `<p>Open the statement again from Statements in the app.</p>${BACK_TO_APP}`,
};

@Controller()
export class StatementsController {
  constructor(
    private readonly totalsViews: TotalsViews,
    private readonly links: StatementLinksService,
    private readonly currency: CurrencyService
  ) {}

  @Handles(statementRoutes.totals)
  totals(@Input() { caller, query }: Call<Routes['totals']>): Reply<Routes['totals']> {
    return this.totalsViews.read(caller, query.from);
  }

  @Handles(statementRoutes.link)
  link(@Input() { caller, body }: Call<Routes['link']>): Reply<Routes['link']> {
    return this.links.make(caller.id, body.year);
  }

  @Handles(statementRoutes.page)
  async page(@Input() { params }: Call<Routes['page']>, @Res() reply: FastifyReply): Promise<void> {
    const statement = await this.links.open(params.token);
    const write = (cents: number): string => this.currency.text(cents);
    sendPage(reply, statement ? statementPage(statement, write) : EXPIRED);
  }

  @Handles(statementRoutes.csv)
  async csv(@Input() { params }: Call<Routes['csv']>): Promise<StreamableFile> {
    const statement = await this.links.open(params.token);
    if (!statement) throw Refusal.notFound('statement');
    return new StreamableFile(Buffer.from(statementCsv(statement)), {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="tendnest-statement-${statement.year}.csv"`,
    });
  }
}
