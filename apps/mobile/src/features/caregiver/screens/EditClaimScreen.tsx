import {
  claimEntrySchema,
  claimKindNames,
  EVIDENCE_PURPOSES,
  savedByEarlierTry,
  SIZE_LIMIT_MB,
  type ClaimKind,
  type FullClaimReply,
  type OwnCaregiverProfileReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import {
  confirm,
  IconButton,
  Notice,
  NotLoaded,
  Screen,
  SubmitButton,
  toast,
  useSchemaForm,
} from '@/components';
import { useStack, type PropsOf } from '@/navigation';
import {
  useEditClaim,
  useMyProfile,
  useRemoveClaim,
  useSubmitClaim,
} from '@/services/api/endpoints/caregivers';
import {
  BackgroundReportFields,
  CertificationFields,
  ExperienceFields,
} from '../components/ClaimFields';
import { EvidenceField } from '../components/EvidenceField';
import { useEvidence } from '../hooks/useEvidence';
import { useSaveAction } from '../hooks/useSaveAction';

interface Props {
  title: string;
  kind: ClaimKind;
  profile: OwnCaregiverProfileReply;
  claim: FullClaimReply | undefined;
}

const claimFormSchema = claimEntrySchema.refine(
  (entry) => entry.kind !== 'certification' || entry.certificateType,
  { path: ['certificateType'], error: 'Choose the type of certificate' }
);

const SHOWS_NAME = `A PDF or photo of up to ${SIZE_LIMIT_MB.document} MB that shows your name. Only our team sees it.`;
const EVIDENCE_WORDS: Record<ClaimKind, { label: string; hint: string }> = {
  experience: { label: 'Reference letter, contract or payslip', hint: SHOWS_NAME },
  certification: { label: 'The certificate', hint: SHOWS_NAME },
  identity: {
    label: 'Photo ID',
    hint: 'A passport, driving licence or ID card, with your name, photo and date of birth readable. You can cover its number.',
  },
  background_report: { label: 'The whole report', hint: SHOWS_NAME },
};

function entryOf({
  kind,
  claim,
  profile: { careTypes },
}: Props): DefaultValues<z.input<typeof claimEntrySchema>> {
  const { title = '', details = '', issuer = '', startMonth, endMonth = '' } = claim ?? {};
  const { careType, referee = null, expiresOn = null, evidence } = claim ?? {};
  const { certificateType, tags = [], issuedOn, selfie } = claim ?? {};
  const evidenceId = evidence?.id ?? null;
  if (kind === 'identity') return { kind, evidenceId, selfieId: selfie?.id ?? null };
  if (kind === 'background_report') return { kind, evidenceId, issuer, issuedOn: issuedOn ?? '' };
  if (kind === 'certification')
    return { kind, evidenceId, title, certificateType, issuer, expiresOn };
  return {
    kind,
    evidenceId,
    title,
    tags,
    careType: careType ?? (careTypes.length === 1 ? careTypes[0] : undefined),
    details,
    startMonth: startMonth ?? '',
    endMonth,
    referee,
  };
}

/** What submitting will cost, said before anything is typed. */
function Consequence({ kind, profile, claim }: Props): ReactElement | null {
  const showsAsPending = kind === 'experience' || kind === 'certification';
  const unlisted =
    showsAsPending && profile.verifiedExperience
      ? " While anything is pending, you don't appear in verified-only searches, so we check yours first."
      : '';
  const askedAgain = claim?.referenceAnswered
    ? ' If the role or its dates change, your reference has to answer again.'
    : '';
  if (claim?.status === 'verified') {
    return (
      <Notice tone="warning" title="A change removes this badge">
        {`We then check it again.${askedAgain}${unlisted}`}
      </Notice>
    );
  }
  return unlisted ? (
    <Notice title="Before you submit">{`This will be pending until we check it.${unlisted}`}</Notice>
  ) : null;
}

function ClaimEditor(props: Props): ReactElement {
  const { title, kind, claim } = props;
  const { goBack } = useStack();
  const [submit, edit, remove] = [useSubmitClaim(), useEditClaim(), useRemoveClaim()];
  const thing = kind === 'identity' ? 'identity check' : claimKindNames[kind];
  const form = useSchemaForm(claimFormSchema, {
    defaultValues: entryOf(props),
    onSubmit: async (body) => {
      const change = ({ id }: FullClaimReply): Promise<FullClaimReply> =>
        edit.mutateAsync({ params: { id }, body });
      const saved = await (claim
        ? change(claim)
        : submit.mutateAsync({ body }).catch((error) => change(savedByEarlierTry(error))));
      if (saved.version !== claim?.version) toast.success('Sent for verification.');
      goBack();
    },
  });
  const evidence = useEvidence(form, 'evidenceId', EVIDENCE_PURPOSES[kind], claim?.evidence);
  const selfie = useEvidence(form, 'selfieId', 'selfie', claim?.selfie);
  const removal = useSaveAction(async () => {
    const isSure = await confirm({
      title: `Remove this ${thing}?`,
      message: 'Any badge it has goes with it, and we delete its evidence.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!claim || !isSure) return;
    // Unsaved edits go with it, so leaving need not ask about them.
    form.reset(form.getValues());
    await remove.mutateAsync({ params: { id: claim.id } });
    goBack();
  });

  return (
    <Screen
      title={title}
      actions={
        claim && (
          <IconButton
            icon="trash-outline"
            colour="error"
            label={`Remove this ${thing}`}
            disabled={removal.busy}
            onPress={removal.onPress}
          />
        )
      }
      footer={
        <SubmitButton
          form={form}
          label="Submit for verification"
          disabled={evidence.uploads.isBusy || selfie.uploads.isBusy}
        />
      }
    >
      {claim?.status === 'rejected' && (
        <Notice
          tone="error"
          title={claim.takenBack ? 'Why we took the badge back' : "Why it wasn't accepted"}
        >
          {claim.rejectionReason}
        </Notice>
      )}
      {claim?.scanRequest ? (
        <Notice tone="warning" title="Why we need a new scan">
          {claim.scanRequest}
        </Notice>
      ) : null}
      <Consequence {...props} />
      {kind === 'experience' && <ExperienceFields form={form} />}
      {kind === 'certification' && <CertificationFields form={form} />}
      {kind === 'background_report' && <BackgroundReportFields form={form} />}
      <EvidenceField {...evidence} {...EVIDENCE_WORDS[kind]} />
      {kind === 'identity' && (
        <EvidenceField
          {...selfie}
          label="Selfie"
          hint="Face the camera in good light, without sunglasses. Families never see it."
        />
      )}
    </Screen>
  );
}

export function EditClaimScreen({ route }: PropsOf<'EditClaim'>): ReactElement {
  const { kind, claimId } = route.params;
  const profile = useMyProfile();
  const title =
    kind === 'identity'
      ? 'Your ID and selfie'
      : `${claimId ? 'Edit' : 'Add'} ${claimKindNames[kind]}`;
  const claim = profile.data?.claims.find(({ id }) => id === claimId);
  return profile.data ? (
    <ClaimEditor {...{ title, kind, claim }} profile={profile.data} />
  ) : (
    <Screen title={title}>
      <NotLoaded query={profile} />
    </Screen>
  );
}
