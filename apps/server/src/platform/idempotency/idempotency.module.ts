import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { IdempotencyController } from './idempotency.controller';
import { IdempotencyService } from './idempotency.service';
import { SavedAnswersService } from './saved-answers.service';
import { SavedWrite } from './saved-write.entity';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([SavedWrite])],
  controllers: [IdempotencyController],
  providers: [IdempotencyService, SavedAnswersService],
  exports: [IdempotencyService, SavedAnswersService],
})
export class IdempotencyModule {}
