import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { OperatorsModule } from '#modules/operators';
import { EmailConfirmation } from './email/email-confirmation.entity';
import { Block } from './members/block.entity';
import { User } from './members/user.entity';
import { AuthController } from './sign-in/auth.controller';
import { BlocksService } from './members/blocks.service';
import { EmailConfirmationController } from './email/email-confirmation.controller';
import { EmailConfirmationsService } from './email/email-confirmations.service';
import { Login } from './sign-in/login.entity';
import { LoginsService } from './sign-in/logins.service';
import { ContactDetailsController } from './members/contact-details.controller';
import { EmailCodesService } from './email/email-codes.service';
import { MeController } from './members/me.controller';
import { OneTimeCode } from './sign-in/one-time-code.entity';
import { OneTimeCodesService } from './sign-in/one-time-codes.service';
import { OwnAccountService } from './members/own-account.service';
import { PasswordSignInService } from './sign-in/password-sign-in.service';
import { PasswordsService } from './sign-in/passwords.service';
import { MembersService } from './members/members.service';
import { PhoneSignInService } from './sign-in/phone-sign-in.service';
import { AccountStandingService } from './members/account-standing.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([Block, EmailConfirmation, Login, OneTimeCode, User]),
    OperatorsModule,
  ],
  controllers: [
    AuthController,
    ContactDetailsController,
    EmailConfirmationController,
    MeController,
  ],
  providers: [
    BlocksService,
    EmailCodesService,
    EmailConfirmationsService,
    LoginsService,
    OneTimeCodesService,
    OwnAccountService,
    PasswordsService,
    PasswordSignInService,
    MembersService,
    PhoneSignInService,
    AccountStandingService,
  ],
  exports: [
    PasswordSignInService,
    PhoneSignInService,
    BlocksService,
    EmailConfirmationsService,
    LoginsService,
    OneTimeCodesService,
    PasswordsService,
    MembersService,
    AccountStandingService,
  ],
})
export class AccountsModule {}
