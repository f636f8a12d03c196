import { familyRecordRoutes } from '@tendnest/shared';
import { amend, type Amendment } from '../amendments';
import { reads } from '../reads';
import { writes } from '../writes';

const CLOSES_QUESTION = {
  changes: ['reviews'] as const,
  atOnce: ({ params }: { params: { id: string } }): Amendment[] => [
    amend(familyRecordRoutes.questions, ({ items }) => {
      const closed = items.find(({ id }) => id === params.id);
      return {
        items: items.filter(
          ({ family, start }) => !closed || family.id !== closed.family.id || start > closed.start
        ),
      };
    }),
  ],
};

export const useFamilyRecord = reads(familyRecordRoutes.read, {
  shows: ['sessions', 'people', 'account'],
});
export const useFamilyQuestions = reads(familyRecordRoutes.questions, {
  shows: ['reviews', 'sessions', 'people'],
});

export const useAnswerFamilyQuestion = writes(familyRecordRoutes.answer, CLOSES_QUESTION);
export const useSkipFamilyQuestion = writes(familyRecordRoutes.skip, CLOSES_QUESTION);
