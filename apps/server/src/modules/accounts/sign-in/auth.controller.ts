import { Controller, Ip } from '@nestjs/common';
import { authRoutes } from '@tendnest/shared';
import { PasswordCheckService } from '#modules/operators';
import { Handles, Input, type Call, type Reply } from '#platform';
import { LoginsService } from './logins.service';
import { PasswordSignInService } from './password-sign-in.service';
import { PhoneSignInService } from './phone-sign-in.service';

type Routes = typeof authRoutes;

@Controller()
export class AuthController {
  constructor(
    private readonly passwordCheck: PasswordCheckService,
    private readonly byPassword: PasswordSignInService,
    private readonly byPhone: PhoneSignInService,
    private readonly logins: LoginsService
  ) {}

  @Handles(authRoutes.signUp)
  signUp(@Input() { body }: Call<Routes['signUp']>, @Ip() ip: string): Reply<Routes['signUp']> {
    return this.passwordCheck.attemptFrom(ip, () =>
      this.byPassword.signUp(body.displayName, body.email, body.password)
    );
  }

  @Handles(authRoutes.signIn)
  signIn(@Input() { body }: Call<Routes['signIn']>, @Ip() ip: string): Reply<Routes['signIn']> {
    return this.passwordCheck.attemptFrom(ip, () =>
      this.byPassword.signIn(body.email, body.password)
    );
  }

  @Handles(authRoutes.sendPhoneCode)
  sendPhoneCode(
    @Input() { body }: Call<Routes['sendPhoneCode']>,
    @Ip() ip: string
  ): Reply<Routes['sendPhoneCode']> {
    return this.byPhone.sendSignInCode(body.phone, ip);
  }

  @Handles(authRoutes.signInByPhone)
  signInByPhone(@Input() { body }: Call<Routes['signInByPhone']>): Reply<Routes['signInByPhone']> {
    return this.byPhone.signIn(body.phone, body.code, body.displayName);
  }

  @Handles(authRoutes.refresh)
  refresh(@Input() { body }: Call<Routes['refresh']>): Reply<Routes['refresh']> {
    return this.logins.refresh(body.refreshToken);
  }

  @Handles(authRoutes.signOut)
  signOut(@Input() { caller }: Call<Routes['signOut']>): Reply<Routes['signOut']> {
    return this.logins.signOut(caller.loginId);
  }
}
