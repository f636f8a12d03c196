import { reviewRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Column, Notice, useSettled, type FieldOf } from '@/components';
import { useReplyCheck, useReviewCheck } from '@/services/api/endpoints/reviews';

interface Props<Values extends FieldValues> extends Pick<FieldOf<Values>, 'form' | 'name'> {
  /** The review that the field answers. Without it, the field is a client's own review. */
  replyTo?: string;
}

/** Points out, as they are typed, the words that would tell strangers who the family is. */
export function FamilyDetailsWarning<Values extends FieldValues>({
  form,
  name,
  replyTo = '',
}: Props<Values>): ReactElement | null {
  const body = { text: useSettled(useWatch({ control: form.control, name }) ?? '').trim() };
  const isCheckable = body.text !== '' && reviewRoutes.checkReview.body.safeParse(body).success;
  const ofReview = useReviewCheck({ body }, { enabled: isCheckable && !replyTo });
  const ofReply = useReplyCheck(
    { params: { id: replyTo }, body },
    { enabled: isCheckable && replyTo !== '' }
  );
  const details = (replyTo ? ofReply : ofReview).data?.details ?? [];
  if (details.length === 0) return null;
  return (
    <Column aria-live="polite">
      <Notice
        tone="warning"
        icon="eye"
        title={`This could identify ${replyTo ? 'the' : 'your'} family`}
      >
        {`Every family can read it. Best leave out ${details.map((detail) => `“${detail}”`).join(', ')}.`}
      </Notice>
    </Column>
  );
}
