import {
  claimLabelsText,
  claimPeriodText,
  withFallback,
  type FullClaimReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Card,
  CareTypeTile,
  Column,
  IconButton,
  IconTile,
  Notice,
  Ornament,
  Pill,
  Row,
  Text,
  type Glyph,
} from '@/components';
import { useNow } from '@/services';
import { claimStatusLook } from '../claimStatus';
import { useOpenClaim } from '../hooks/useOpenClaim';
import { checkWords } from '../personalChecks';
import { stepWords } from '../stepWords';
import { ReferenceStatus } from './ReferenceStatus';

const ICONS: Record<FullClaimReply['kind'], Glyph> = withFallback(
  {
    experience: stepWords.experience.icon,
    certification: stepWords.certification.icon,
    identity: checkWords.identity.icon,
    background_report: checkWords.background_report.icon,
    cover_photo: stepWords.photos.icon,
  },
  'document-outline'
);

function linesOf(claim: FullClaimReply): string[] {
  const { kind, issuer, title } = claim;
  if (kind === 'identity' || kind === 'cover_photo') return [];
  const about = kind === 'background_report' ? issuer : claimLabelsText(claim);
  return [about, claimPeriodText(claim)].filter((line) => line !== '' && line !== title);
}

export function ClaimCard({ claim }: { claim: FullClaimReply }): ReactElement {
  const open = useOpenClaim();
  const { pill, note, remedy } = claimStatusLook(claim, useNow());
  const lines = linesOf(claim);
  const isStanding = pill.tone !== 'error';
  return (
    <Card>
      <Row gap={12} align={lines.length > 0 ? 'flex-start' : 'center'}>
        <Ornament>
          {claim.careType ? (
            <CareTypeTile careType={claim.careType} />
          ) : (
            <IconTile icon={ICONS[claim.kind]} />
          )}
        </Ornament>
        <Column gap={0} grow>
          <Text variant="strong">{claim.title}</Text>
          {lines.map((line) => (
            <Text key={line} variant="small">
              {line}
            </Text>
          ))}
        </Column>
        <IconButton
          icon="create-outline"
          colour="action"
          label={`Edit ${claim.title}`}
          onPress={() => open(claim)}
        />
      </Row>
      <Pill {...pill} />
      {remedy ? (
        <Notice
          tone={isStanding ? 'warning' : 'error'}
          action={{ label: remedy, onPress: () => open(claim) }}
        >
          {note}
        </Notice>
      ) : (
        <Text variant="small">{note}</Text>
      )}
      {isStanding && <ReferenceStatus claim={claim} />}
    </Card>
  );
}
