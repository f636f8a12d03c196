import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { Partings } from './partings';
import { PartingsController } from './partings.controller';

@Module({ imports: [AccountsModule], controllers: [PartingsController], providers: [Partings] })
export class AccountClosureModule {}
