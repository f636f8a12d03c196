import type { ApplicationStatus, JobApplicant, OwnJobDetail } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  Card,
  Column,
  confirm,
  FaceRow,
  IconButton,
  Pill,
  Row,
  Tappable,
  Text,
  toast,
} from '@/components';
import { badgesOf, CaregiverRating } from '@/features/browse';
import { useLink } from '@/navigation';
import { useDeclineApplicant } from '@/services/api/endpoints/jobs';
import type { StatusPillLook } from '../jobWords';
import { AcceptButton } from './AcceptButton';
import { ApplicantFacts } from './ApplicantFacts';

const STATUS_PILLS: Partial<Record<ApplicationStatus, StatusPillLook>> = {
  invited: { label: 'Invited · no answer yet', tone: 'info' },
  accepted: { label: 'Your choice', tone: 'success' },
  declined: { label: 'You declined', tone: 'neutral' },
  withdrawn: { label: "Can't take this job", tone: 'neutral' },
};
const UNANSWERED: StatusPillLook = { label: "Invited · didn't answer", tone: 'neutral' };
const ASKED_AGAIN: StatusPillLook = { label: 'Asked again · no answer yet', tone: 'info' };

function pillOf(
  { status, askedAgain }: JobApplicant,
  isJobOpen: boolean
): StatusPillLook | undefined {
  if (status === 'invited' && !isJobOpen) return UNANSWERED;
  return status === 'invited' && askedAgain ? ASKED_AGAIN : STATUS_PILLS[status];
}

interface Props {
  applicant: JobApplicant;
  job: OwnJobDetail;
}

export function ApplicantCard({ applicant, job }: Props): ReactElement {
  const isJobOpen = job.status === 'open';
  const { id, status, note, caregiver } = applicant;
  const { displayName: name } = caregiver;
  const openProfile = useLink('CaregiverProfile', { caregiverId: caregiver.id });
  const openChat = useLink('Chat', { personId: caregiver.id });
  const refusal = useDeclineApplicant();
  const statusPill = pillOf(applicant, isJobOpen);
  const pills = [statusPill ?? [], badgesOf(caregiver)].flat();
  const declineLabel = status === 'invited' ? 'Take back' : 'Decline';

  async function decline(): Promise<void> {
    const isSure = await confirm({
      title: status === 'invited' ? 'Take the invitation back?' : `Decline ${name}?`,
      message: "We'll tell them that you aren't going ahead.",
      confirmLabel: declineLabel,
      destructive: true,
    });
    if (isSure) refusal.mutate({ params: { id } }, { onError: toast.error });
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column grow>
          <Tappable accessibilityHint="Opens their profile" onPress={openProfile}>
            <FaceRow face={<Avatar person={caregiver} size={52} />} gap={2}>
              <Text variant="strong">{name}</Text>
              <Row gap={4} wrap>
                <CaregiverRating caregiver={caregiver} />
                <Text variant="small">
                  ·{' '}
                  <Text variant="label" colour="action">
                    Profile
                  </Text>
                </Text>
              </Row>
            </FaceRow>
          </Tappable>
        </Column>
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${name}`}
          colour="action"
          fill="actionTint"
          onPress={openChat}
        />
      </Row>
      {status !== 'declined' && status !== 'withdrawn' && (
        <ApplicantFacts applicant={applicant} job={job} />
      )}
      {pills.length > 0 && (
        <Row wrap>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Row>
      )}
      {note !== '' && <Text>{note}</Text>}
      {isJobOpen && (status === 'applied' || status === 'invited') && (
        <Row wrap>
          <Button
            variant="secondary"
            compact
            grow
            label={declineLabel}
            spokenLabel={
              status === 'invited' ? `Take back the invitation to ${name}` : `Decline ${name}`
            }
            busy={refusal.isPending}
            onPress={decline}
          />
          {status === 'applied' && <AcceptButton applicationId={id} name={name} compact />}
        </Row>
      )}
    </Card>
  );
}
