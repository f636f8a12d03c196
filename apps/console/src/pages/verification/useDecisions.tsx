import {
  IDENTITY_CHECKS,
  verificationRoutes,
  type CheckMethod,
  type QueuedClaimReply,
} from '@tendnest/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, ReasonDialog, useAction } from '@/kit';
import type { Found } from './Findings';

const TOLD = 'The caregiver has been told.';

const REASONED = {
  requestScan: {
    label: 'Ask for a better scan',
    shortcut: 's',
    hint: 'Say what you could not read. The claim stays pending, and comes back with the new scan.',
    danger: false,
  },
  reject: {
    label: 'Reject',
    shortcut: 'r',
    hint: 'The caregiver reads this reason, and can fix the claim and send it again.',
    danger: true,
  },
  takeBack: {
    label: 'Take the badge back',
    shortcut: 't',
    hint: 'The badge leaves the profile and search at once. The caregiver reads this reason, and can send the claim again.',
    danger: true,
  },
};
type Reasoned = keyof typeof REASONED;

interface Decisions {
  isDeciding: boolean;
  buttons: ReactNode;
  /** Apart from the buttons, so that a typed reason outlives them if the claim changes. */
  dialog: ReactNode;
}

/** What an operator can do with a claim in its present state. */
export function useDecisions(
  claim: QueuedClaimReply,
  found: Found,
  onDecided: () => void
): Decisions {
  const { kind, status, version, evidence } = claim;
  const params = { id: claim.id };
  const [asking, setAsking] = useState<Reasoned>();
  const actions = {
    verify: useAction(verificationRoutes.verify, `Verified. ${TOLD}`),
    amend: useAction(verificationRoutes.amend, 'Saved.'),
    requestScan: useAction(verificationRoutes.requestScan, 'The caregiver has been asked.'),
    reject: useAction(verificationRoutes.reject, `Rejected. ${TOLD}`),
    takeBack: useAction(verificationRoutes.takeBack, `Taken back. ${TOLD}`),
  };
  const isDeciding = Object.values(actions).some(({ isPending }) => isPending);
  const afterwards = { onSuccess: onDecided };

  const verifyButton = (checkedBy: CheckMethod, shortcut: string, label: string): ReactElement => (
    <Button
      look="main"
      shortcut={shortcut}
      busy={isDeciding}
      disabled={kind === 'identity' && found.confirmed.length < IDENTITY_CHECKS.length}
      onClick={() =>
        actions.verify.mutate({ params, body: { ...found, version, checkedBy } }, afterwards)
      }
    >
      {label}
    </Button>
  );
  const reasonButton = (action: Reasoned): ReactElement => (
    <Button
      look={REASONED[action].danger ? 'danger' : 'plain'}
      shortcut={REASONED[action].shortcut}
      disabled={isDeciding}
      onClick={() => setAsking(action)}
    >
      {REASONED[action].label}
    </Button>
  );

  const isCover = kind === 'cover_photo';
  const whilePending = (
    <>
      {evidence && verifyButton('document', 'v', isCover ? 'Same person' : 'Verify by document')}
      {claim.referee && verifyButton('referee', 'c', 'Reference confirmed')}
      {evidence && !isCover && reasonButton('requestScan')}
      {reasonButton('reject')}
    </>
  );
  const onceVerified = (
    <>
      {(kind === 'experience' || kind === 'certification') && (
        <Button
          look="main"
          shortcut="v"
          busy={isDeciding}
          disabled={kind === 'certification' && !found.certificateType}
          onClick={() => actions.amend.mutate({ params, body: { ...found, version } }, afterwards)}
        >
          Save
        </Button>
      )}
      {reasonButton('takeBack')}
    </>
  );

  return {
    isDeciding,
    buttons: status === 'submitted' ? whilePending : status === 'verified' && onceVerified,
    dialog: asking && (
      <ReasonDialog
        title={`${REASONED[asking].label}: “${claim.title}”`}
        hint={REASONED[asking].hint}
        rule={verificationRoutes[asking].body.shape.reason}
        submitLabel={REASONED[asking].label}
        danger={REASONED[asking].danger}
        onSubmit={(reason) =>
          actions[asking].mutateAsync({ params, body: { version, reason } }).then(onDecided)
        }
        onClose={() => setAsking(undefined)}
      />
    ),
  };
}
