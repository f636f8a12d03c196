import {
  isFormerMember,
  REVIEW_EDIT_HOURS,
  REVIEW_TEXT_LIMIT,
  reviewSignature,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Divider, Fact, Field, Screen, SubmitButton, Text, TextField } from '@/components';
import { VisitReport } from '@/features/visitReports';
import { useMe } from '@/services';
import { useReviewForm, type ReviewFormSetup } from '../hooks/useReviewForm';
import { FamilyDetailsWarning } from './FamilyDetailsWarning';
import { PrivateWordFields } from './PrivateWordFields';
import { ReviewTags } from './ReviewTags';
import { SessionHeading } from './SessionHeading';
import { STAR_WORDS, StarPicker } from './StarPicker';

export function ReviewForm(setup: ReviewFormSetup): ReactElement {
  const { session } = setup;
  const form = useReviewForm(setup);
  const signature = reviewSignature(useMe().displayName);
  return (
    <Screen
      title={session.review ? 'Edit your review' : 'Write a review'}
      footer={<SubmitButton form={form} label={session.review ? 'Save changes' : 'Post review'} />}
    >
      <VisitReport sessionId={session.id} />
      <Field form={form} name="stars">
        {({ value, onChange }, invalid) => (
          <Card tone={invalid ? 'error' : undefined}>
            <SessionHeading session={session} asks />
            <Divider />
            <StarPicker size={40} value={value} onChange={onChange} />
            <Text variant="subheading" colour={value ? 'text' : 'caption'} align="center">
              {STAR_WORDS[value - 1] ?? 'Tap a star'}
            </Text>
          </Card>
        )}
      </Field>
      <ReviewTags form={form} careType={session.careType} />
      <TextField
        form={form}
        name="text"
        label="Your review (optional)"
        placeholder={
          isFormerMember(session.caregiver) ? undefined : 'What would you tell another family?'
        }
        hint="Leave out your address and the names of those in your care."
        multiline
        limit={REVIEW_TEXT_LIMIT}
      />
      <FamilyDetailsWarning form={form} name="text" />
      <Fact icon="eye-outline">
        {isFormerMember(session.caregiver)
          ? "This caregiver has left Tendnest, so other families won't see your review."
          : `Families and the caregiver see it signed “${signature}”. You can change it for ${REVIEW_EDIT_HOURS} hours after posting, unless it gets a reply.`}
      </Fact>
      <PrivateWordFields form={form} session={session} />
    </Screen>
  );
}
