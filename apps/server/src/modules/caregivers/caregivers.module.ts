import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { MediaModule } from '#modules/media';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { AccountChanges } from './account-changes';
import { CaregiversController } from './caregivers.controller';
import { Caregivers } from './caregivers.service';
import { CertificationExpiry } from './certification-expiry';
import { Claims } from './claims.service';
import { ProfileEditor } from './profile-editor';
import { ProfileReader } from './profile-reader';
import { VerificationController } from './verification.controller';
import { Verification } from './verification.service';

@Module({
  imports: [AccountsModule, MediaModule, NotificationsModule, OperatorsModule],
  controllers: [CaregiversController, VerificationController],
  providers: [
    AccountChanges,
    Caregivers,
    CertificationExpiry,
    Claims,
    ProfileEditor,
    ProfileReader,
    Verification,
  ],
  exports: [Caregivers],
})
export class CaregiversModule {}
