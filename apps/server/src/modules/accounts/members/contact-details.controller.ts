import { Controller, Ip } from '@nestjs/common';
import { contactDetailRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { EmailCodesService } from '../email/email-codes.service';
import { EmailConfirmationsService } from '../email/email-confirmations.service';
import { PasswordsService } from '../sign-in/passwords.service';
import { PhoneSignInService } from '../sign-in/phone-sign-in.service';

const { sendEmailCode, confirmEmail, cancelEmailChange, removePhone } = contactDetailRoutes;

@Controller()
export class ContactDetailsController {
  constructor(
    private readonly emailCodes: EmailCodesService,
    private readonly confirmations: EmailConfirmationsService,
    private readonly passwords: PasswordsService,
    private readonly phones: PhoneSignInService
  ) {}

  @Handles(sendEmailCode)
  sendEmailCode(
    @Input() { caller }: Call<typeof sendEmailCode>,
    @Ip() ip: string
  ): Reply<typeof sendEmailCode> {
    return this.emailCodes.send(caller.id, ip);
  }

  @Handles(confirmEmail)
  confirmEmail(@Input() { caller, body }: Call<typeof confirmEmail>): Reply<typeof confirmEmail> {
    return this.emailCodes.confirm(caller.id, body.code);
  }

  @Handles(cancelEmailChange)
  cancelEmailChange(
    @Input() { caller }: Call<typeof cancelEmailChange>
  ): Reply<typeof cancelEmailChange> {
    return this.confirmations.cancelChange(caller.id);
  }

  @Handles(removePhone)
  async removePhone(
    @Input() { caller, body }: Call<typeof removePhone>
  ): Reply<typeof removePhone> {
    await this.passwords.demand(caller.id, body.currentPassword);
    await this.phones.detach(caller.id);
  }
}
