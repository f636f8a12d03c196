import { Controller } from '@nestjs/common';
import { familyRecordRoutes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { FamilyQuestionsService } from './family-questions.service';
import { FamilyRecordViews } from './family-record.views';

const { read, questions, answer, skip } = familyRecordRoutes;

@Controller()
export class FamilyRecordsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly asking: FamilyQuestionsService,
    private readonly views: FamilyRecordViews
  ) {}

  @Handles(read)
  read(@Input() { caller, params }: Call<typeof read>): Reply<typeof read> {
    return this.views.record(caller, params.id);
  }

  @Handles(questions)
  questions(@Input() { caller }: Call<typeof questions>): Reply<typeof questions> {
    return this.views.openQuestions(caller.id);
  }

  @Handles(answer)
  answer(@Input() { caller, params, body }: Call<typeof answer>): Reply<typeof answer> {
    return this.database.transaction((tx) => this.asking.answer(tx, caller.id, params.id, body));
  }

  @Handles(skip)
  async skip(@Input() { caller, params }: Call<typeof skip>): Reply<typeof skip> {
    await this.database.transaction((tx) => this.asking.close(tx, caller.id, params.id));
  }
}
