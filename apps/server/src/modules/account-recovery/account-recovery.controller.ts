import { Controller, Ip } from '@nestjs/common';
import { authRoutes, recoveryRoutes } from '@tendnest/shared';
import { PasswordCheckService } from '#modules/operators';
import { Handles, Input, type Call, type Reply } from '#platform';
import { EmailClaimsService } from './email-claims.service';
import { PasswordResetsService } from './password-resets.service';

const { sendResetCode, resetPassword } = authRoutes;
const { askForProof, claimEmail, claims, decideClaim } = recoveryRoutes;

@Controller()
export class AccountRecoveryController {
  constructor(
    private readonly passwordCheck: PasswordCheckService,
    private readonly resets: PasswordResetsService,
    private readonly claims: EmailClaimsService
  ) {}

  @Handles(sendResetCode)
  sendResetCode(
    @Input() { body }: Call<typeof sendResetCode>,
    @Ip() ip: string
  ): Reply<typeof sendResetCode> {
    return this.resets.sendCode(body.email, ip);
  }

  @Handles(askForProof)
  askForProof(
    @Input() { body }: Call<typeof askForProof>,
    @Ip() ip: string
  ): Reply<typeof askForProof> {
    return this.passwordCheck.attemptFrom(ip, () => this.resets.askForProof(body, ip));
  }

  @Handles(resetPassword)
  resetPassword(
    @Input() { body }: Call<typeof resetPassword>,
    @Ip() ip: string
  ): Reply<typeof resetPassword> {
    return this.passwordCheck.attemptFrom(ip, () => this.resets.reset(body));
  }

  @Handles(claimEmail)
  async claimEmail(
    @Input() { body }: Call<typeof claimEmail>,
    @Ip() ip: string
  ): Reply<typeof claimEmail> {
    return { outcome: await this.passwordCheck.attemptFrom(ip, () => this.claims.claim(body)) };
  }

  @Handles(claims)
  listClaims(@Input() { query }: Call<typeof claims>): Reply<typeof claims> {
    return this.claims.waiting(query);
  }

  @Handles(decideClaim)
  decideClaim(
    @Input() { caller, params, body }: Call<typeof decideClaim>
  ): Reply<typeof decideClaim> {
    return this.claims.decide(caller.id, params.id, body);
  }
}
