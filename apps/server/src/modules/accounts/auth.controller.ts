import { Controller, Ip } from '@nestjs/common';
import { authRoutes } from '@tendnest/shared';
import { PasswordGate } from '#modules/operators';
import { Handles, Input, type Call, type Reply } from '#platform';
import { Logins } from './logins';
import { PasswordSignIn } from './password-sign-in';

type Routes = typeof authRoutes;

@Controller()
export class AuthController {
  constructor(
    private readonly gate: PasswordGate,
    private readonly passwords: PasswordSignIn,
    private readonly logins: Logins
  ) {}

  @Handles(authRoutes.signUp)
  async signUp(
    @Input() { body }: Call<Routes['signUp']>,
    @Ip() ip: string
  ): Reply<Routes['signUp']> {
    await this.gate.admitNetwork(ip);
    return this.passwords.signUp(body.displayName, body.email, body.password);
  }

  @Handles(authRoutes.signIn)
  async signIn(
    @Input() { body }: Call<Routes['signIn']>,
    @Ip() ip: string
  ): Reply<Routes['signIn']> {
    await this.gate.admitNetwork(ip);
    return this.passwords.signIn(body.email, body.password);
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
