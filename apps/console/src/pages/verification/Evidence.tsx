import { dateText, type QueuedClaimReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { AuthorisedFile, Facts, Pill, Quote, Section } from '@/kit';

interface Of {
  claim: QueuedClaimReply;
}

function Reference({ claim }: Of): ReactElement {
  const { referee, referenceAnswer: answer, referenceAskedAt: askedAt, caregiver } = claim;
  const verdict = answer && (
    <Pill tone={answer.confirms ? 'success' : 'error'}>
      {answer.confirms ? 'Confirms the role' : 'Does not confirm the role'}
    </Pill>
  );
  return (
    <Section title="Reference">
      <Facts
        facts={{
          Name: referee?.name,
          Contact: referee?.contact,
          'Link mailed': !answer && askedAt && `${dateText(askedAt)}, no answer yet`,
          ...(answer && {
            [`Answered by link on ${dateText(answer.givenOn)}`]: verdict,
            'Was asked about another name': answer.about !== caregiver.displayName && answer.about,
            'Signed as': answer.signedAs,
          }),
        }}
      />
      {answer?.text && <Quote>{answer.text}</Quote>}
      <p className="caption">
        {answer
          ? 'The caregiver chose this address. If you doubt the answer, get in touch.'
          : 'Ask them to confirm the name, role and dates.'}
      </p>
    </Section>
  );
}

function Shot({ url, label }: { url: string; label: string }): ReactElement {
  return (
    <figure>
      <AuthorisedFile url={url} label={label} />
      <figcaption className="caption" aria-hidden>
        {label}
      </figcaption>
    </figure>
  );
}

function Faces({ claim: { kind, evidence, selfie, photoUrls } }: Of): ReactElement {
  const isCover = kind === 'cover_photo';
  const face = isCover ? evidence : selfie;
  const firstLabel = isCover ? 'Approved photo' : 'Cover photo';
  return (
    <Section title="Is this the same person?">
      <div className="faces">
        {face && <Shot url={face.url} label={isCover ? 'New cover' : 'Selfie'} />}
        {photoUrls.map((url, index) => (
          <Shot
            key={url}
            url={url}
            label={index === 0 ? firstLabel : `Profile photo ${index + 1}`}
          />
        ))}
      </div>
    </Section>
  );
}

const MUST_MATCH = 'Its name, title and dates must match the claim.';
const ADVICE = {
  experience: MUST_MATCH,
  certification: MUST_MATCH,
  identity: 'Your viewing is logged. The ID and the selfie are erased when you decide.',
  background_report:
    'Its name, issuer and date must match. Reject a report that is partial, or that lists anything bearing on care work. Your viewing is logged, and the file is erased when you decide.',
};

export function Evidence({ claim }: Of): ReactElement {
  const { kind, referee, evidence, selfie, title } = claim;
  return (
    <div className="stack">
      {referee && <Reference claim={claim} />}
      {(selfie || kind === 'cover_photo') && <Faces claim={claim} />}
      {evidence && kind !== 'cover_photo' && (
        <Section title={kind === 'identity' ? 'Photo ID' : 'Document'}>
          <p className="caption">{ADVICE[kind]}</p>
          <AuthorisedFile url={evidence.url} label={`Evidence for ${title}`} />
        </Section>
      )}
      {!referee && !evidence && <p className="secondary">Its files have been erased.</p>}
    </div>
  );
}
