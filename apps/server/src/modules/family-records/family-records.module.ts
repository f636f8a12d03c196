import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FamilyAnswer } from './family-answer.entity';
import { FamilyPraise } from './family-praise.entity';
import { FamilyQuestion } from './family-question.entity';
import { FamilyQuestionsService } from './family-questions.service';
import { FamilyRecordViews } from './family-record.views';
import { FamilyRecordsController } from './family-records.controller';

@Module({
  imports: [TypeOrmModule.forFeature([FamilyAnswer, FamilyPraise, FamilyQuestion])],
  controllers: [FamilyRecordsController],
  providers: [FamilyQuestionsService, FamilyRecordViews],
})
export class FamilyRecordsModule {}
