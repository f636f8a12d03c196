import {
  claimPeriodText,
  dateText,
  firstNameOf,
  type CaregiverProfileReply,
  type ShownClaim,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Column, Fact, Notice, Sheet, Text } from '@/components';

/** The claims behind one badge. */
export interface CheckTopic {
  title: string;
  covers: (claim: ShownClaim) => boolean;
}

function whatWasChecked({ kind, checkedBy }: ShownClaim, name: string): string {
  if (checkedBy === 'referee') {
    return `We contacted a referee that ${name} gave us, who confirmed the role and its dates.`;
  }
  return kind === 'experience'
    ? `We read a document that shows ${name}'s name, this role and its dates.`
    : `We read the certificate. It shows ${name}'s name and matches these details.`;
}

interface Props {
  topic: CheckTopic;
  profile: CaregiverProfileReply;
  onClose: () => void;
}

export function CheckSheet({ topic, profile, onClose }: Props): ReactElement {
  const name = firstNameOf(profile);
  return (
    <Sheet visible title={topic.title} onClose={onClose}>
      {profile.claims.filter(topic.covers).map((claim) => (
        <Card key={claim.id}>
          <Column gap={0}>
            <Text variant="strong">{claim.title}</Text>
            <Text variant="small">
              {[claim.issuer, claimPeriodText(claim)].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          {claim.checkedOn ? (
            <Column gap={6}>
              <Fact icon="shield-checkmark" colour="success">
                Checked on {dateText(claim.checkedOn)}
              </Fact>
              <Fact icon={claim.checkedBy === 'referee' ? 'call-outline' : 'document-text-outline'}>
                {whatWasChecked(claim, name)}
              </Fact>
            </Column>
          ) : (
            <Fact icon="time-outline" colour="warning">
              We haven't checked this yet. For now, it is {name}'s own word.
            </Fact>
          )}
        </Card>
      ))}
      <Notice title="This is not a criminal-record check">
        If you need one, ask {name} to show you a recent one before you book.
      </Notice>
    </Sheet>
  );
}
