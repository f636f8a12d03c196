import { Controller, Res } from '@nestjs/common';
import { emailConfirmationRoutes } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import { BACK_TO_APP, Handles, Input, sendPage, type Call, type WebPage } from '#platform';
import { EmailConfirmations, type ConfirmationState } from './email-confirmations';

type Routes = typeof emailConfirmationRoutes;

const PAGES: Record<ConfirmationState, WebPage> = {
  // A button, because mail scanners open every link.
  waiting: {
    title: 'Confirm your email',
    body: '<p>Tendnest will send your receipts and urgent updates to this address.</p><form method="post"><button>Confirm my email</button></form>',
  },
  confirmed: {
    title: 'Your email is confirmed',
    body: `<p>You can close this page.</p>${BACK_TO_APP}`,
  },
  lapsed: {
    status: 404,
    title: 'This link no longer works',
    body: '<p>In the app, open Settings, then Email, and ask for a new one.</p>',
  },
  taken: {
    status: 409,
    title: 'This email already has an account',
    body: '<p>Sign in to that account, or choose another email in Settings.</p>',
  },
};

@Controller()
export class EmailConfirmationController {
  constructor(private readonly confirmations: EmailConfirmations) {}

  @Handles(emailConfirmationRoutes.page)
  async page(@Input() { params }: Call<Routes['page']>, @Res() reply: FastifyReply): Promise<void> {
    sendPage(reply, PAGES[await this.confirmations.state(params.token)]);
  }

  @Handles(emailConfirmationRoutes.confirm)
  async confirm(
    @Input() { params }: Call<Routes['confirm']>,
    @Res() reply: FastifyReply
  ): Promise<void> {
    sendPage(reply, PAGES[await this.confirmations.confirm(params.token)]);
  }
}
