import {
  REVIEW_TEXT_LIMIT,
  reviewRoutes,
  unseenVersion,
  type PublicReview,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Screen, SubmitButton, TextField, toast, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { useReplyToReview } from '@/services/api/endpoints/reviews';
import { FamilyDetailsWarning } from '../components/FamilyDetailsWarning';
import { ReviewCard } from '../components/ReviewCard';

export function ReplyScreen({ route, navigation }: PropsOf<'ReplyToReview'>): ReactElement {
  const [review, setReview] = useState(route.params.review);
  const replying = useReplyToReview();
  const form = useSchemaForm(reviewRoutes.reply.body, {
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      const { id, version } = review;
      await replying.mutateAsync({ params: { id }, body: { text, version } }).catch((error) => {
        setReview(unseenVersion<PublicReview>(error));
        Keyboard.dismiss();
        throw error;
      });
      toast.success('Reply posted');
      navigation.goBack();
    },
  });
  return (
    <Screen title="Reply to a review" footer={<SubmitButton form={form} label="Post reply" />}>
      <ReviewCard review={review} readOnly />
      <TextField
        form={form}
        name="text"
        label="Your reply"
        hint="You can reply once, and can't change it. Every family sees it, so leave out names and addresses."
        multiline
        limit={REVIEW_TEXT_LIMIT}
      />
      <FamilyDetailsWarning form={form} name="text" replyTo={review.id} />
    </Screen>
  );
}
