import type { FamilyTag } from '@tendnest/shared';
import { persistedStore } from '@/services';

export interface AnswerDraft {
  wouldReturn: boolean;
  tags: FamilyTag[];
}

/** Unsent answers, by session. The card leaves as it is sent, and needs them back if that fails. */
export const useAnswerDrafts = persistedStore<Record<string, AnswerDraft | undefined>>(
  'answerDrafts',
  () => ({})
);
