import { Controller, Res } from '@nestjs/common';
import { emailConfirmationRoutes } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import html from 'html-template-tag';
import {
  BACK_TO_APP,
  formField,
  Handles,
  Input,
  sendPage,
  type Call,
  type WebPage,
} from '#platform';
import {
  EmailConfirmationsService,
  type ConfirmationState,
  type Proof,
} from './email-confirmations.service';

type Routes = typeof emailConfirmationRoutes;

const QUESTIONS = {
  password: {
    label: 'Your Tendnest password',
    type: 'password',
    autocomplete: 'current-password',
    wrong: "That password isn't right",
  },
  phone: {
    label: 'The mobile number you sign in with',
    autocomplete: 'tel',
    wrong: "That isn't the number on this account",
  },
} as const;

const ENDINGS: Record<Exclude<ConfirmationState, Proof>, WebPage> = {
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

function pageFor(state: ConfirmationState, { answered = false } = {}): WebPage {
  if (state !== 'password' && state !== 'phone') return ENDINGS[state];
  const { wrong, ...question } = QUESTIONS[state];
  const field = formField({
    ...question,
    name: 'proof',
    hint: 'This shows that the account is yours.',
    error: answered ? wrong : undefined,
  });
  return {
    title: 'Confirm your email',
    status: answered ? 400 : 200,
    body: html`<p>
        This address will get your receipts and urgent updates, and can reset your password.
      </p>
      <form method="post">$${field}<button>Confirm my email</button></form>`,
  };
}

@Controller()
export class EmailConfirmationController {
  constructor(private readonly confirmations: EmailConfirmationsService) {}

  @Handles(emailConfirmationRoutes.page)
  async page(@Input() { params }: Call<Routes['page']>, @Res() reply: FastifyReply): Promise<void> {
    sendPage(reply, pageFor(await this.confirmations.state(params.token)));
  }

  @Handles(emailConfirmationRoutes.confirm)
  async confirm(
    @Input() { params, body }: Call<Routes['confirm']>,
    @Res() reply: FastifyReply
  ): Promise<void> {
    const state = await this.confirmations.confirm(params.token, body.proof);
    sendPage(reply, pageFor(state, { answered: true }));
  }
}
