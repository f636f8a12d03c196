import { reviewRoutes } from '@tendnest/shared';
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

/** Writes or edits a session's review, keeping a draft on the phone until the server has it. */
export function useReviewForm({
  session,
  stars,
  onPosted,
}: ReviewFormSetup): SchemaForm<ReviewDraft> {
  const { id, review } = session;
  const submitting = useSubmitReview();
  const editing = useEditReview();
  const start = useReviewDrafts.getState()[id] ?? review;
  const form = useSchemaForm(reviewRoutes.submit.body, {
    askBeforeLeaving: false,
    defaultValues: {
      stars: stars ?? start?.stars,
      highlights: start?.highlights ?? [],
      text: start?.text ?? '',
    },
    async onSubmit(body) {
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
        callback: ({ name, values }) => name && useReviewDrafts.setState({ [id]: { ...values } }),
      }),
    [subscribe, id]
  );
  return form;
}
