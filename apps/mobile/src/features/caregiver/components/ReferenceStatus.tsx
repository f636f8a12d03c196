import {
  dateText,
  DAY_MS,
  REFERENCE_LINK_DAYS,
  REFERENCE_REMINDER_DAYS,
  referenceEmailIn,
  type FullClaimReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Fact, toast } from '@/components';
import { useNow } from '@/services';
import { useAskReference } from '@/services/api/endpoints/caregivers';
import { useSaveAction } from '../hooks/useSaveAction';

/** How far a role's reference has got with their link. */
export function ReferenceStatus({ claim }: { claim: FullClaimReply }): ReactElement | null {
  const { id, referee, referenceAskedAt: askedAt, referenceWords } = claim;
  const now = useNow();
  const ask = useAskReference();
  const asking = useSaveAction(async () => {
    await ask.mutateAsync({ params: { id } });
    toast.success("We've emailed your reference.");
  });
  if (!referee || !referenceEmailIn(referee.contact)) return null;
  if (referenceWords) {
    return <Fact icon="chatbubble-outline">{`On your profile: “${referenceWords.text}”`}</Fact>;
  }
  if (claim.referenceAnswered) {
    return <Fact icon="mail-outline">{`${referee.name} has answered.`}</Fact>;
  }
  const look = { variant: 'secondary', compact: true, ...asking } as const;
  if (!askedAt) return <Button {...look} label="Email my reference" />;
  const days = (now.getTime() - new Date(askedAt).getTime()) / DAY_MS;
  const since = days < REFERENCE_LINK_DAYS ? 'No answer yet.' : 'That link has expired.';
  return (
    <>
      <Fact icon="mail-outline">{`We emailed ${referee.name} on ${dateText(askedAt)}. ${since}`}</Fact>
      {days >= REFERENCE_REMINDER_DAYS && <Button {...look} label="Send the link again" />}
    </>
  );
}
