import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { MediaModule } from '#modules/media';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { Caregiver } from './caregiver.entity';
import { Claim } from './claims/claim.entity';
import { ProfileSyncService } from './profile-sync.service';
import { CaregiversController } from './caregivers.controller';
import { CaregiversService } from './caregivers.service';
import { CertificationExpiryService } from './claims/certification-expiry.service';
import { ClaimsService } from './claims/claims.service';
import { ProfileEditorService } from './profile-editor.service';
import { ProfileViews } from './profile.views';
import { VerificationController } from './verification/verification.controller';
import { VerificationService } from './verification/verification.service';
import { VerificationViews } from './verification/verification.views';
import { BadgesService } from './claims/badges.service';
import { ClaimFilesService } from './claims/claim-files.service';
import { ReferencesController } from './references/references.controller';
import { ReferencesService } from './references/references.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([Caregiver, Claim]),
    AccountsModule,
    MediaModule,
    NotificationsModule,
    OperatorsModule,
  ],
  controllers: [CaregiversController, ReferencesController, VerificationController],
  providers: [
    ProfileSyncService,
    CaregiversService,
    CertificationExpiryService,
    ClaimsService,
    ProfileEditorService,
    ProfileViews,
    BadgesService,
    ClaimFilesService,
    ReferencesService,
    VerificationService,
    VerificationViews,
  ],
  exports: [CaregiversService, ProfileViews],
})
export class CaregiversModule {}
