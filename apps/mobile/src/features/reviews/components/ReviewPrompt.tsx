import type { ReactElement, ReactNode } from 'react';
import { Button, Card, toast } from '@/components';
import { useLeadsTo, useStack } from '@/navigation';
import {
  useDismissReviewPrompt,
  useReviewPrompt,
  useSessionReview,
  type SessionToReview,
} from '@/services/api/endpoints/reviews';
import { useReviewDrafts } from '../store';
import { CornerButton } from './CornerButton';
import { OwnReviewCard } from './OwnReviewCard';
import { SessionHeading } from './SessionHeading';
import { StarPicker } from './StarPicker';

function Invitation({
  session,
  trailing,
}: {
  session: SessionToReview;
  trailing?: ReactNode;
}): ReactElement {
  const navigation = useStack();
  const hasDraft = useReviewDrafts((drafts) => drafts[session.id] !== undefined);
  const write = (stars?: number): void =>
    navigation.navigate('WriteReview', { sessionId: session.id, stars });
  useLeadsTo(['WriteReview', { sessionId: session.id }]);
  return (
    <Card>
      <SessionHeading session={session} asks trailing={trailing} />
      {hasDraft ? (
        <Button variant="secondary" compact label="Finish your review" onPress={write} />
      ) : (
        <StarPicker size={32} onChange={write} />
      )}
    </Card>
  );
}

function LatestPrompt(): ReactElement | null {
  const session = useReviewPrompt().data?.session;
  const { mutate } = useDismissReviewPrompt();
  if (!session) return null;
  const dismiss = (): void => mutate({ params: { id: session.id } }, { onError: toast.error });
  return (
    <Invitation
      session={session}
      trailing={<CornerButton icon="close" label="Skip this review" onPress={dismiss} />}
    />
  );
}

function SessionPrompt({ id }: { id: string }): ReactElement | null {
  const { data: session } = useSessionReview({ params: { id } });
  if (!session) return null;
  return session.review ? (
    <OwnReviewCard session={session} title="Your review" />
  ) : (
    <Invitation session={session} />
  );
}

/** Asks a client about one completed session, or else about the latest that awaits a review. */
export function ReviewPrompt({ sessionId }: { sessionId?: string }): ReactElement {
  return sessionId ? <SessionPrompt id={sessionId} /> : <LatestPrompt />;
}
