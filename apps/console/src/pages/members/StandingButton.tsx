import {
  countText,
  memberOperatorRoutes,
  moderationReason,
  type RouteReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, ReasonDialog, useAction } from '@/kit';

export type OperatorMember = RouteReply<typeof memberOperatorRoutes.read>;

export function StandingButton({ member }: { member: OperatorMember }): ReactElement | null {
  const { id, displayName, standing, upcomingSessions } = member;
  // Fixed on opening, so that another operator's change cannot turn the dialog into its opposite.
  const [move, setMove] = useState<'Suspend' | 'Reinstate'>();
  const suspension = useAction(memberOperatorRoutes.suspend, `${displayName} is suspended`);
  const reinstatement = useAction(memberOperatorRoutes.reinstate, `${displayName} is reinstated`);
  const moves = {
    Suspend: {
      action: suspension,
      effect: `They are signed out and hidden at once. This cancels ${countText(upcomingSessions, 'upcoming session')}.`,
    },
    Reinstate: {
      action: reinstatement,
      effect: 'They can sign in again. Cancelled sessions stay cancelled.',
    },
  };
  if (standing === 'deleted') return null;
  const offered = standing === 'active' ? 'Suspend' : 'Reinstate';
  return (
    <>
      <Button look={offered === 'Suspend' ? 'danger' : 'main'} onClick={() => setMove(offered)}>
        {offered}
      </Button>
      {move && (
        <ReasonDialog
          title={`${move} ${displayName}?`}
          hint={`${moves[move].effect} Your reason goes to their confirmed email or phone.`}
          rule={moderationReason.shape.reason}
          submitLabel={`${move} member`}
          danger={move === 'Suspend'}
          onSubmit={(reason) =>
            moves[move].action.mutateAsync({ params: { id }, body: { reason } })
          }
          onClose={() => setMove(undefined)}
        />
      )}
    </>
  );
}
