import { Controller, Ip, Res } from '@nestjs/common';
import { emailField, serviceRoutes, SUPPORT_TEXT_LIMIT, supportRoutes } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import html from 'html-template-tag';
import {
  formField,
  Handles,
  Input,
  readInput,
  Refusal,
  sendPage,
  Settings,
  type Call,
  type WebPage,
} from '#platform';
import { PRIVACY_PAGE, TERMS_PAGE } from './policy-pages';
import { SupportService } from './support.service';

const TITLE = 'Contact support';
const visitorsMessage = supportRoutes.write.body.extend({ email: emailField });

function formPage({ email = '', text = '' } = {}, refusal?: Refusal): WebPage {
  const errors = refusal?.fields;
  const fields = [
    formField({
      name: 'email',
      label: 'Your email',
      type: 'email',
      autocomplete: 'email',
      hint: 'We answer to this address.',
      value: email,
      error: errors?.email,
    }),
    formField({
      name: 'text',
      label: 'How can we help?',
      paragraphLimit: SUPPORT_TEXT_LIMIT,
      hint: 'Never send a password or a card number.',
      value: text,
      error: errors?.text,
    }),
  ];
  return {
    title: TITLE,
    status: refusal?.status,
    body: html`<p>If someone is in danger now, call the emergency services first.</p>
      $${refusal ? html`<p role="alert">${refusal.message}</p>` : ''}
      <form method="post">${fields}<button>Send</button></form>`,
  };
}

function pointerPage(url: string): WebPage {
  const escaped = html`${url}`;
  const label = url.replace(/^mailto:/, '');
  return { title: TITLE, body: html`<a class="button" href="$${escaped}">${label}</a>` };
}

/** Fixed addresses for the app and the stores' listings, whether or not the operator has pages. */
@Controller()
export class HelpPagesController {
  constructor(
    private readonly settings: Settings,
    private readonly support: SupportService
  ) {}

  @Handles(serviceRoutes.privacy)
  privacy(@Res() reply: FastifyReply): void {
    const own = this.settings.values.PRIVACY_URL;
    if (own) reply.redirect(own, 302);
    else sendPage(reply, PRIVACY_PAGE);
  }

  @Handles(serviceRoutes.terms)
  terms(@Res() reply: FastifyReply): void {
    const own = this.settings.values.TERMS_URL;
    if (own) reply.redirect(own, 302);
    else sendPage(reply, TERMS_PAGE);
  }

  @Handles(supportRoutes.page)
  page(@Res() reply: FastifyReply): void {
    const own = this.settings.values.SUPPORT_URL;
    sendPage(reply, own ? pointerPage(own) : formPage());
  }

  @Handles(supportRoutes.submitPage)
  async submitPage(
    @Input() { body }: Call<typeof supportRoutes.submitPage>,
    @Ip() ip: string,
    @Res() reply: FastifyReply
  ): Promise<void> {
    try {
      const { email, text } = readInput(visitorsMessage, body);
      await this.support.write({ email }, text, ip);
      sendPage(reply, { title: 'Message sent', body: html`<p>We'll answer to ${email}.</p>` });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      sendPage(reply, formPage(body, error));
    }
  }
}
