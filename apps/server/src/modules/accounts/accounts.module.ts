import { Module } from '@nestjs/common';
import { OperatorsModule } from '#modules/operators';
import { AuthController } from './auth.controller';
import { Blocks } from './blocks';
import { EmailConfirmationController } from './email-confirmation.controller';
import { EmailConfirmations } from './email-confirmations';
import { Logins } from './logins';
import { MeController } from './me.controller';
import { OneTimeCodes } from './one-time-codes';
import { OwnAccount } from './own-account';
import { PasswordSignIn } from './password-sign-in';
import { Passwords } from './passwords';
import { People } from './people';
import { PhoneSignIn } from './phone-sign-in';
import { Standing } from './standing';

@Module({
  imports: [OperatorsModule],
  controllers: [AuthController, EmailConfirmationController, MeController],
  providers: [
    Blocks,
    EmailConfirmations,
    Logins,
    OneTimeCodes,
    OwnAccount,
    Passwords,
    PasswordSignIn,
    People,
    PhoneSignIn,
    Standing,
  ],
  exports: [Blocks, EmailConfirmations, Passwords, People, Standing],
})
export class AccountsModule {}
