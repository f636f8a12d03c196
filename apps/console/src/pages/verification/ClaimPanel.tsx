import {
  careTypeNames,
  claimPeriodText,
  dayAndTimeText,
  verificationRoutes,
  type CheckMethod,
  type QueuedClaimReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  AuthorisedFile,
  Button,
  DetailPanel,
  Facts,
  MemberLink,
  Quote,
  ReasonDialog,
  Section,
  useAction,
} from '@/kit';
import './claim.css';

interface Props {
  claim: QueuedClaimReply;
  /** The same claim as the queue now has it, unless it has left the queue. */
  latest: QueuedClaimReply | undefined;
  onOpen(claim?: QueuedClaimReply): void;
  onDecided(): void;
}

function Statement({ claim }: Pick<Props, 'claim'>): ReactElement {
  const { caregiver, careType, details, rejectionReason } = claim;
  return (
    <div className="stack">
      <Section title="The claim">
        <Facts
          facts={{
            Name: <MemberLink {...caregiver} />,
            Town: caregiver.town,
            [claim.kind === 'experience' ? 'Role' : 'Certification']: claim.title,
            'Type of care': careType && careTypeNames[careType],
            'Issued by': claim.issuer,
            Dates: claimPeriodText(claim),
            Sent: dayAndTimeText(claim.submittedAt),
          }}
        />
        {details && <Quote>{details}</Quote>}
      </Section>
      {rejectionReason && (
        <Section title="Rejected before, because">
          <Quote>{rejectionReason}</Quote>
        </Section>
      )}
    </div>
  );
}

function Evidence({ claim: { referee, evidence, title } }: Pick<Props, 'claim'>): ReactElement {
  return (
    <div className="stack">
      {referee && (
        <Section title="Referee">
          <Facts facts={{ Name: referee.name, Contact: referee.contact }} />
          <p className="caption">Ask them to confirm the name, role and dates.</p>
        </Section>
      )}
      {evidence && (
        <Section title="Document">
          <p className="caption">Its name, title and dates must match the claim.</p>
          <AuthorisedFile url={evidence.url} label={`Evidence for ${title}`} />
        </Section>
      )}
    </div>
  );
}

export function ClaimPanel({ claim, latest, onOpen, onDecided }: Props): ReactElement {
  const { version } = claim;
  const params = { id: claim.id };
  const [isRejecting, setRejecting] = useState(false);
  const [isEnlarged, setEnlarged] = useState(false);
  const verify = useAction(verificationRoutes.verify, 'Verified. The caregiver has been told.');
  const reject = useAction(verificationRoutes.reject, 'Rejected. The caregiver has been told.');
  const isDeciding = verify.isPending || reject.isPending;
  const isCurrent = isDeciding || latest?.version === version;

  const verifyButton = (checkedBy: CheckMethod, shortcut: string, label: string): ReactElement => (
    <Button
      look="main"
      shortcut={shortcut}
      busy={isDeciding}
      onClick={() =>
        verify.mutate({ params, body: { version, checkedBy } }, { onSuccess: onDecided })
      }
    >
      {label}
    </Button>
  );

  return (
    <DetailPanel
      wide
      title={`${claim.caregiver.displayName}: ${claim.title}`}
      onClose={() => onOpen()}
      actions={
        isCurrent ? (
          <>
            {claim.evidence && verifyButton('document', 'v', 'Verify by document')}
            {claim.referee && verifyButton('referee', 'c', 'Referee confirmed')}
            <Button
              look="danger"
              shortcut="r"
              disabled={isDeciding}
              onClick={() => setRejecting(true)}
            >
              Reject
            </Button>
            {claim.evidence && (
              <Button look="quiet" shortcut="e" onClick={() => setEnlarged(!isEnlarged)}>
                {isEnlarged ? 'Shrink' : 'Enlarge'}
              </Button>
            )}
          </>
        ) : (
          latest && (
            <Button look="main" shortcut="n" onClick={() => onOpen(latest)}>
              Show the new version
            </Button>
          )
        )
      }
    >
      {!isCurrent && (
        <p className="refusal" role="alert">
          {latest
            ? 'This claim has changed since you opened it.'
            : 'This claim has been decided or withdrawn since you opened it.'}
        </p>
      )}
      <div className="claim-beside-evidence" data-enlarged={isEnlarged}>
        <Statement claim={claim} />
        <Evidence claim={claim} />
      </div>
      {isRejecting && (
        <ReasonDialog
          title={`Reject “${claim.title}”`}
          hint="The caregiver reads this reason, and can fix the claim and send it again."
          rule={verificationRoutes.reject.body.shape.reason}
          submitLabel="Reject"
          danger
          onSubmit={(reason) =>
            reject.mutateAsync({ params, body: { version, reason } }).then(onDecided)
          }
          onClose={() => setRejecting(false)}
        />
      )}
    </DetailPanel>
  );
}
