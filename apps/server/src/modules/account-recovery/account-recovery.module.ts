import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { PaymentsModule } from '#modules/payments';
import { AccountRecoveryController } from './account-recovery.controller';
import { EmailClaim } from './email-claim.entity';
import { EmailClaimsService } from './email-claims.service';
import { OwnershipProofsService } from './ownership-proofs.service';
import { PasswordResetsService } from './password-resets.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([EmailClaim]),
    AccountsModule,
    NotificationsModule,
    OperatorsModule,
    PaymentsModule,
  ],
  controllers: [AccountRecoveryController],
  providers: [EmailClaimsService, OwnershipProofsService, PasswordResetsService],
})
export class AccountRecoveryModule {}
