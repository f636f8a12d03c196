import {
  careTypeNames,
  claimPeriodText,
  dateText,
  dayAndTimeText,
  type QueuedClaimReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, DetailPanel, Facts, Quote, Section } from '@/kit';
import { MemberRecord } from '../members/MemberRecord';
import { Evidence } from './Evidence';
import { Findings, foundAtFirst } from './Findings';
import { useDecisions } from './useDecisions';
import './claim.css';

interface Props {
  claim: QueuedClaimReply;
  /** The same claim as the list now has it, unless it has left the list. */
  latest: QueuedClaimReply | undefined;
  onOpen(claim?: QueuedClaimReply): void;
  onDecided(): void;
}

function Statement({ claim }: Pick<Props, 'claim'>): ReactElement {
  const { kind, title, caregiver, careType, details, rejectionReason, scanRequest } = claim;
  const isOfFace = kind === 'identity' || kind === 'cover_photo';
  return (
    <div className="stack">
      <Section title="The claim">
        <Facts
          facts={{
            Name: <MemberRecord {...caregiver} />,
            Town: caregiver.town,
            Role: kind === 'experience' && title,
            Certification: kind === 'certification' && title,
            'Type of care': careType && careTypeNames[careType],
            'Issued by': claim.issuer,
            'Issued on': claim.issuedOn && dateText(claim.issuedOn),
            Dates: !isOfFace && claimPeriodText(claim),
            Sent: dayAndTimeText(claim.submittedAt),
            Verified: claim.checkedOn && dateText(claim.checkedOn),
          }}
        />
        {details && <Quote>{details}</Quote>}
      </Section>
      {rejectionReason && (
        <Section title={claim.takenBack ? 'Badge taken back, because' : 'Rejected before, because'}>
          <Quote>{rejectionReason}</Quote>
        </Section>
      )}
      {scanRequest && (
        <Section title="Waiting for a new scan">
          <Quote>{scanRequest}</Quote>
        </Section>
      )}
    </div>
  );
}

export function ClaimPanel({ claim, latest, onOpen, onDecided }: Props): ReactElement {
  const { version, status } = claim;
  const [found, setFound] = useState(() => foundAtFirst(claim));
  const [isEnlarged, setEnlarged] = useState(false);
  const { isDeciding, buttons, dialog } = useDecisions(claim, found, onDecided);
  const isCurrent = isDeciding || (latest?.version === version && latest.status === status);

  return (
    <DetailPanel
      wide
      title={`${claim.caregiver.displayName}: ${claim.title}`}
      onClose={() => onOpen()}
      actions={
        isCurrent
          ? buttons
          : latest && (
              <Button look="main" shortcut="n" onClick={() => onOpen(latest)}>
                Show the new version
              </Button>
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
      {(status === 'submitted' || status === 'verified') && (
        <div className="findings">
          <Findings
            claim={claim}
            found={found}
            onChange={(change) => setFound({ ...found, ...change })}
          />
        </div>
      )}
      <div className="claim-beside-evidence" data-enlarged={isEnlarged}>
        <Statement claim={claim} />
        <div className="evidence">
          {claim.evidence && (
            <Button look="quiet" shortcut="e" onClick={() => setEnlarged(!isEnlarged)}>
              {isEnlarged ? 'Shrink' : 'Enlarge'}
            </Button>
          )}
          <Evidence claim={claim} />
        </div>
      </div>
      {dialog}
    </DetailPanel>
  );
}
