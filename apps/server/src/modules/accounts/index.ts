export { AccountsModule } from './accounts.module';
export { BlocksService, notBlocked } from './members/blocks.service';
export { EmailConfirmationsService } from './email/email-confirmations.service';
export * from './accounts.events';
export { PasswordSignInService } from './sign-in/password-sign-in.service';
export { PhoneSignInService } from './sign-in/phone-sign-in.service';
export { PasswordsService } from './sign-in/passwords.service';
export { MembersService, personJson } from './members/members.service';
export { AccountStandingService } from './members/account-standing.service';
export * from './email/email.events';
export { LoginsService } from './sign-in/logins.service';
export {
  OneTimeCodesService,
  type Challenge,
  type SpendCode,
} from './sign-in/one-time-codes.service';
export { holdOffDeletion, lockUser, User } from './members/user.entity';
export { readersByZone, readerZone, readerZoneOf } from './members/reader-zone.sql';
