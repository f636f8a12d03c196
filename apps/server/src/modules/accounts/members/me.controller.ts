import { Controller, Ip } from '@nestjs/common';
import { meRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { EmailConfirmationsService } from '../email/email-confirmations.service';
import { OwnAccountService } from './own-account.service';
import { PasswordsService } from '../sign-in/passwords.service';
import { PhoneSignInService } from '../sign-in/phone-sign-in.service';

type Routes = typeof meRoutes;

@Controller()
export class MeController {
  constructor(
    private readonly account: OwnAccountService,
    private readonly passwords: PasswordsService,
    private readonly phones: PhoneSignInService,
    private readonly confirmations: EmailConfirmationsService
  ) {}

  @Handles(meRoutes.read)
  read(@Input() { caller }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.account.read(caller.id);
  }

  @Handles(meRoutes.chooseRole)
  async chooseRole(
    @Input() { caller, body }: Call<Routes['chooseRole']>
  ): Reply<Routes['chooseRole']> {
    await this.account.chooseRole(caller.id, body.role);
    return this.account.read(caller.id);
  }

  @Handles(meRoutes.change)
  async change(@Input() { caller, body }: Call<Routes['change']>): Reply<Routes['change']> {
    await this.account.change(caller, body);
    return this.account.read(caller.id);
  }

  @Handles(meRoutes.changePassword)
  async changePassword(
    @Input() { caller, body }: Call<Routes['changePassword']>
  ): Reply<Routes['changePassword']> {
    await this.passwords.change(caller, body.currentPassword, body.password);
    return this.account.read(caller.id);
  }

  @Handles(meRoutes.changeEmail)
  async changeEmail(
    @Input() { caller, body }: Call<Routes['changeEmail']>
  ): Reply<Routes['changeEmail']> {
    await this.passwords.demand(caller.id, body.currentPassword);
    await this.confirmations.request(caller.id, body.email);
    return this.account.read(caller.id);
  }

  @Handles(meRoutes.resendConfirmation)
  async resendConfirmation(
    @Input() { caller }: Call<Routes['resendConfirmation']>
  ): Reply<Routes['resendConfirmation']> {
    await this.confirmations.request(caller.id, await this.account.unconfirmedEmail(caller.id));
  }

  @Handles(meRoutes.sendPhoneCode)
  async sendPhoneCode(
    @Input() { caller, body }: Call<Routes['sendPhoneCode']>,
    @Ip() ip: string
  ): Reply<Routes['sendPhoneCode']> {
    await this.passwords.demand(caller.id, body.currentPassword);
    return this.phones.sendAttachCode(caller.id, body.phone, ip);
  }

  @Handles(meRoutes.changePhone)
  async changePhone(
    @Input() { caller, body }: Call<Routes['changePhone']>
  ): Reply<Routes['changePhone']> {
    await this.phones.attach(caller.id, body.phone, body.code);
    return this.account.read(caller.id);
  }
}
