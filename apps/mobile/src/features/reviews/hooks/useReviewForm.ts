import { isPleased, reviewRoutes } from '@tendnest/shared';
import { useSchemaForm, type SchemaForm } from '@/components';
import { haptics } from '@/services';
import {
  useEditReview,
  useSubmitReview,
  type SessionToReview,
} from '@/services/api/endpoints/reviews';
import { useReviewDrafts, type ReviewDraft } from '../store';

export interface ReviewFormSetup {
  session: SessionToReview;
  /** The star that was pressed on the way here. */
  stars?: number;
  onPosted: (session: SessionToReview) => void;
}

/** Writes or edits a session's review. A new one is kept as a draft until the server has it. */
export function useReviewForm({
  session,
  stars,
  onPosted,
}: ReviewFormSetup): SchemaForm<ReviewDraft> {
  const { id, review } = session;
  const submitting = useSubmitReview();
  const editing = useEditReview();
  const start = review ?? useReviewDrafts.getState()[id];
  return useSchemaForm(reviewRoutes.submit.body, {
    keepDraft: review ? undefined : (draft) => useReviewDrafts.setState({ [id]: draft }),
    defaultValues: {
      stars: stars ?? start?.stars,
      highlights: start?.highlights ?? [],
      shortcomings: start?.shortcomings ?? [],
      text: start?.text ?? '',
      privateNote: start?.privateNote ?? '',
      wordToOperators: start?.wordToOperators ?? '',
    },
    async onSubmit(values) {
      // What was ticked under the other question is out of sight, so it is not sent.
      const body = { ...values, [isPleased(values.stars) ? 'shortcomings' : 'highlights']: [] };
      const posted = await (review ? editing : submitting).mutateAsync({ params: { id }, body });
      haptics.success();
      onPosted(posted);
    },
  });
}
