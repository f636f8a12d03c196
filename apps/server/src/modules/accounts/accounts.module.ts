import { Module } from '@nestjs/common';
import { OperatorsModule } from '#modules/operators';
import { AuthController } from './auth.controller';
import { Blocks } from './blocks';
import { Logins } from './logins';
import { MeController } from './me.controller';
import { OwnAccount } from './own-account';
import { PasswordSignIn } from './password-sign-in';
import { People } from './people';
import { Standing } from './standing';

@Module({
  imports: [OperatorsModule],
  controllers: [AuthController, MeController],
  providers: [Blocks, Logins, OwnAccount, PasswordSignIn, People, Standing],
  exports: [Blocks, People, Standing],
})
export class AccountsModule {}
