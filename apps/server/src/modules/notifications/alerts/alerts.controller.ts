import { Controller, Res } from '@nestjs/common';
import { alertKindNames, alertPageRoutes, alertRoutes } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import html from 'html-template-tag';
import {
  DatabaseService,
  Handles,
  Input,
  sendPage,
  type Call,
  type Reply,
  type WebPage,
} from '#platform';
import { AlertChoicesService } from './alert-choices.service';
import { UnsubscribeService } from './unsubscribe.service';

type Routes = typeof alertRoutes & typeof alertPageRoutes;

const IN_SETTINGS = 'in the app, under Settings, then Notifications';
const UNSUBSCRIBED: WebPage = {
  title: "You're unsubscribed",
  body: `<p>We won't send this address any more of these. You can turn them on again ${IN_SETTINGS}.</p>`,
};
const LAPSED: WebPage = {
  status: 404,
  title: 'This link no longer works',
  body: '<p>The address it was sent to is no longer on a Tendnest account, so it gets no more of these emails.</p>',
};

@Controller()
export class AlertsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly choices: AlertChoicesService,
    private readonly unsubscribing: UnsubscribeService
  ) {}

  @Handles(alertRoutes.read)
  read(@Input() { caller }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.choices.read(caller.id);
  }

  @Handles(alertRoutes.choose)
  choose(@Input() { caller, body }: Call<Routes['choose']>): Reply<Routes['choose']> {
    return this.database.transaction((tx) =>
      this.choices.choose(tx, { ...body, userId: caller.id })
    );
  }

  // Mail scanners fetch links, so neither page looks anything up or changes it.
  @Handles(alertPageRoutes.open)
  open(@Input() { params }: Call<Routes['open']>, @Res() reply: FastifyReply): void {
    sendPage(reply, {
      title: 'Your update is in the app',
      body: html`<p>Open this page on the phone where you use Tendnest.</p>
        <a class="button" href="tendnest://notifications/${params.id}">Open Tendnest</a>`,
    });
  }

  @Handles(alertPageRoutes.unsubscribePage)
  unsubscribePage(
    @Input() { params }: Call<Routes['unsubscribePage']>,
    @Res() reply: FastifyReply
  ): void {
    sendPage(reply, {
      title: 'Stop these emails?',
      body: html`<p>We'll stop emailing you about ${alertKindNames[params.kind].toLowerCase()}.</p>
        <form method="post"><button>Unsubscribe</button></form>`,
    });
  }

  @Handles(alertPageRoutes.unsubscribe)
  async unsubscribe(
    @Input() { params }: Call<Routes['unsubscribe']>,
    @Res() reply: FastifyReply
  ): Promise<void> {
    const hasStopped = await this.unsubscribing.stop(params.token, params.kind);
    sendPage(reply, hasStopped ? UNSUBSCRIBED : LAPSED);
  }
}
