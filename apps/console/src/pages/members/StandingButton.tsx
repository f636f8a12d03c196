import { useMutation } from '@tanstack/react-query';
import {
  countText,
  dayAndTimeText,
  memberOperatorRoutes,
  moderationReason,
  numberText,
  SESSIONS_CHANGED,
  type RouteReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { call, Refused } from '@/api/client';
import { Button, ReasonButton, ReasonDialog, useAction } from '@/kit';
import { toast } from '@/kit/Toasts';

export type OperatorMember = RouteReply<typeof memberOperatorRoutes.read>;
type Preview = RouteReply<typeof memberOperatorRoutes.suspensionPreview>;

interface Props {
  member: OperatorMember;
  /** Where several people are on screen, the button says whom it means. */
  named?: boolean;
}

function effectText({ role }: OperatorMember, preview: Preview): string {
  const { sessions, unpaid, firstStart, inProgress } = preview;
  return [
    'They are signed out and hidden at once.',
    firstStart
      ? `This cancels ${countText(sessions, 'session')}, ${sessions > 1 ? 'from' : 'on'} ${dayAndTimeText(firstStart)}.`
      : 'This cancels no sessions.',
    unpaid > 0 && `That includes ${numberText(unpaid)} still awaiting payment.`,
    inProgress && 'Care is under way now, and that session is left to run.',
    role === 'caregiver' && 'Their applications and requests end, and their earnings are withheld.',
    role === 'client' && 'Their open jobs and requests close.',
    'Your reason goes to their confirmed email or phone.',
  ]
    .filter(Boolean)
    .join(' ');
}

function SuspendButton({ member, named }: Props): ReactElement {
  const { id, displayName } = member;
  const params = { id };
  // Read on the click and then kept, so that a reload can't change what is being agreed to.
  const [shown, setShown] = useState<Preview>();
  const preview = useMutation({
    mutationFn: () => call(memberOperatorRoutes.suspensionPreview, { params }),
    onSuccess: (effect) => setShown(effect),
    onError: ({ message }) => toast(message, 'error'),
  });
  const suspension = useAction(memberOperatorRoutes.suspend, `${displayName} is suspended`);

  async function suspend(reason: string): Promise<void> {
    try {
      await suspension.mutateAsync({ params, body: { reason, expectedSessions: shown?.sessions } });
    } catch (error) {
      if (error instanceof Refused && error.code === SESSIONS_CHANGED) await preview.mutateAsync();
      throw error;
    }
  }

  return (
    <>
      <Button look="danger" busy={preview.isPending} onClick={() => preview.mutate()}>
        {named ? `Suspend ${displayName}` : 'Suspend'}
      </Button>
      {shown && (
        <ReasonDialog
          title={`Suspend ${displayName}?`}
          hint={effectText(member, shown)}
          rule={moderationReason.shape.reason}
          submitLabel="Suspend member"
          danger
          onSubmit={suspend}
          onClose={() => setShown(undefined)}
        />
      )}
    </>
  );
}

export function StandingButton({ member, named }: Props): ReactElement | null {
  const { id, displayName, standing } = member;
  if (standing === 'deleted') return null;
  if (standing === 'active') return <SuspendButton member={member} named={named} />;
  return (
    <ReasonButton
      route={memberOperatorRoutes.reinstate}
      id={id}
      label={named ? `Reinstate ${displayName}` : 'Reinstate'}
      title={`Reinstate ${displayName}?`}
      hint="They can sign in again. Cancelled sessions stay cancelled. Your reason goes to their confirmed email or phone."
      submitLabel="Reinstate member"
      done={`${displayName} is reinstated`}
    />
  );
}
