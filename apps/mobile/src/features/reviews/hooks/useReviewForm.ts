import { isPleased, reviewRoutes } from '@tendnest/shared';
import { useEffect } from 'react';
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
  const isEdit = review !== null;
  const form = useSchemaForm(reviewRoutes.submit.body, {
    askBeforeLeaving: isEdit,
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
      useReviewDrafts.setState({ [id]: undefined });
      haptics.success();
      onPosted(posted);
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Only a person's own change names a field; the reset after posting does not.
        callback: ({ name, values }) =>
          name && !isEdit && useReviewDrafts.setState({ [id]: { ...values } }),
      }),
    [subscribe, id, isEdit]
  );
  return form;
}
