import { Controller, Ip, Res } from '@nestjs/common';
import { authRoutes, closureRoutes, NAME_NEEDED } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import {
  PasswordSignInService,
  PasswordsService,
  PhoneSignInService,
  User,
} from '#modules/accounts';
import { PasswordCheckService } from '#modules/operators';
import {
  CallersService,
  CurrencyService,
  DatabaseService,
  Handles,
  Input,
  OutboxService,
  readInput,
  Refusal,
  sendPage,
  type Call,
  type WebPage,
} from '#platform';
import { AccountClosureService } from './account-closure.service';
import {
  codePage,
  confirmationPage,
  DELETED_PAGE,
  signInPage,
  withRefusal,
  type Answers,
} from './deletion-pages';

/** A refused step shows its own page again, with the reason. */
async function attempt(
  step: () => Promise<WebPage>,
  ownPage: () => WebPage | Promise<WebPage>
): Promise<WebPage> {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const refusal = error.code === NAME_NEEDED ? Refusal.notFound('account') : error;
    return withRefusal(await ownPage(), refusal);
  }
}

/** Asks for the same proofs as the app does, under the same limits. */
@Controller()
export class DeletionPageController {
  constructor(
    private readonly database: DatabaseService,
    private readonly callers: CallersService,
    private readonly currency: CurrencyService,
    private readonly outbox: OutboxService,
    private readonly passwordCheck: PasswordCheckService,
    private readonly passwords: PasswordsService,
    private readonly byPassword: PasswordSignInService,
    private readonly byPhone: PhoneSignInService,
    private readonly closure: AccountClosureService
  ) {}

  @Handles(closureRoutes.page)
  page(@Res() reply: FastifyReply): void {
    sendPage(reply, signInPage(this.outbox.offers('sms')));
  }

  @Handles(closureRoutes.submitPage)
  async submitPage(
    @Input() { body }: Call<typeof closureRoutes.submitPage>,
    @Ip() ip: string,
    @Res() reply: FastifyReply
  ): Promise<void> {
    const start = (): WebPage => signInPage(this.outbox.offers('sms'), body);
    sendPage(reply, await attempt(() => this.take(body, ip), start));
  }

  private async take(answers: Answers, ip: string): Promise<WebPage> {
    const { step, phone = '', token = '' } = answers;
    if (step === 'delete')
      return attempt(
        () => this.delete(token, answers),
        () => this.confirmation(token)
      );
    if (step === 'code')
      return attempt(
        () => this.signInByCode(answers),
        () => codePage(phone)
      );
    if (step === 'phone') {
      const typed = readInput(authRoutes.sendPhoneCode.body, { phone });
      return codePage((await this.byPhone.sendSignInCode(typed.phone, ip)).phone);
    }
    const { email, password } = readInput(authRoutes.signIn.body, answers);
    const { accessToken } = await this.passwordCheck.attemptFrom(ip, () =>
      this.byPassword.signIn(email, password)
    );
    return this.confirmation(accessToken);
  }

  private async signInByCode(answers: Answers): Promise<WebPage> {
    const { phone, code } = readInput(authRoutes.signInByPhone.body, answers);
    return this.confirmation((await this.byPhone.signIn(phone, code, undefined)).accessToken);
  }

  private async confirmation(token: string): Promise<WebPage> {
    const member = await this.holderOf(token);
    const preview = await this.closure.previewDeletion(member.id);
    return confirmationPage(member, token, preview, (cents) => this.currency.text(cents));
  }

  private async delete(
    token: string,
    { password = '', agreedCents, reviews }: Answers
  ): Promise<WebPage> {
    const { id } = await this.holderOf(token);
    await this.passwords.demand(id, password);
    await this.closure.deleteAccount(id, Number(agreedCents) || 0, reviews === 'erase');
    return DELETED_PAGE;
  }

  private async holderOf(token: string): Promise<User> {
    const caller = await this.callers.identify(token);
    const member = caller && (await this.database.manager.findOneBy(User, { id: caller.id }));
    if (member) return member;
    throw new Refusal(
      401,
      'signed_out',
      'That page has lapsed, or the account is already deleted.'
    );
  }
}
