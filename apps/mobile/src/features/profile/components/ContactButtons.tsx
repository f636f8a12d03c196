import type { CaregiverSummaryReply } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, Row } from '@/components';
import { canInviteTo, InviteSheet } from '@/features/jobs';
import { useStack } from '@/navigation';
import { useHasConnection } from '@/services';
import { useOpenJobs } from '@/services/api/endpoints/jobs';
import { useIsNarrow } from '@/theme';
import { pendingAmong } from '../pendingJob';

interface Props {
  caregiver: CaregiverSummaryReply;
  isPaused: boolean;
  /** They show in the pinned bar if it has room, and otherwise on the page. */
  place: 'bar' | 'page';
}

export function ContactButtons({ caregiver, isPaused, place }: Props): ReactElement | null {
  const { navigate } = useStack();
  const isNarrow = useIsNarrow();
  const isOnline = useHasConnection();
  const [isInviting, setInviting] = useState(false);
  const jobs = useOpenJobs({ params: { id: caregiver.id } });
  if (place !== (isNarrow ? 'page' : 'bar')) return null;

  async function invite(): Promise<void> {
    const known = jobs.data ?? (isOnline ? (await jobs.refetch()).data : undefined);
    const needsJob = known?.items.some(canInviteTo) === false;
    if (needsJob) navigate('PostJob', { inviteCaregiverId: caregiver.id });
    else setInviting(true);
  }

  const pending = pendingAmong(jobs.data?.items);
  const isInvited = pending !== undefined && !jobs.data?.items.some(canInviteTo);
  const message = {
    icon: 'chatbubble-outline',
    label: 'Message',
    onPress: () => navigate('Chat', { personId: caregiver.id }, { pop: true }),
  } as const;
  const invitation = pending?.application?.status !== 'applied' && {
    label: isInvited ? 'Invited' : 'Invite',
    disabled: isPaused || isInvited,
    onPress: invite,
  };
  return (
    <>
      {place === 'bar' ? (
        <>
          <IconButton {...message} colour="action" fill="actionTint" />
          {invitation && <Button {...invitation} variant="quiet" />}
        </>
      ) : (
        <Row wrap>
          <Button {...message} variant="secondary" compact grow />
          {invitation && (
            <Button {...invitation} icon="paper-plane-outline" variant="secondary" compact grow />
          )}
        </Row>
      )}
      {isInviting && <InviteSheet caregiver={caregiver} onClose={() => setInviting(false)} />}
    </>
  );
}
