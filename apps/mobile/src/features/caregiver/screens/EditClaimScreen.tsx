import {
  claimEntrySchema,
  savedByEarlierTry,
  type ClaimKind,
  type FullClaimReply,
  type OwnCaregiverProfileReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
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
import { useUploads } from '@/features/media';
import { useStack, type PropsOf } from '@/navigation';
import {
  useEditClaim,
  useMyProfile,
  useRemoveClaim,
  useSubmitClaim,
} from '@/services/api/endpoints/caregivers';
import { CertificationFields, ExperienceFields } from '../components/ClaimFields';
import { EvidenceField, type Evidence } from '../components/EvidenceField';
import { useSaveAction } from '../hooks/useSaveAction';

interface Props {
  title: string;
  kind: ClaimKind;
  profile: OwnCaregiverProfileReply;
  claim: FullClaimReply | undefined;
}

function entryOf({
  kind,
  claim,
  profile: { careTypes },
}: Props): DefaultValues<z.input<typeof claimEntrySchema>> {
  const { title = '', details = '', issuer = '', startMonth, endMonth = '' } = claim ?? {};
  const { careType, referee = null, expiresOn = null, evidence } = claim ?? {};
  const common = { title, evidenceId: evidence?.id ?? null };
  if (kind === 'certification') return { ...common, kind, issuer, expiresOn };
  return {
    ...common,
    kind,
    careType: careType ?? (careTypes.length === 1 ? careTypes[0] : undefined),
    details,
    startMonth: startMonth ?? '',
    endMonth,
    referee,
  };
}

/** What submitting will cost, said before anything is typed. */
function Consequence({ profile, claim }: Props): ReactElement | null {
  const unlisted = profile.verifiedExperience
    ? " While anything is pending, you don't appear in verified-only searches, so it goes to the front of our queue."
    : '';
  if (claim?.status === 'verified') {
    return (
      <Notice tone="warning" title="A change removes this badge">
        {`We then check it again.${unlisted}`}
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
  const [evidence, setEvidence] = useState<Evidence | null | undefined>(claim?.evidence);
  const form = useSchemaForm(claimEntrySchema, {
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
  const uploads = useUploads('evidence', (uploaded, { name }) => {
    setEvidence({ ...uploaded, name });
    form.setValue('evidenceId', uploaded.id, { shouldDirty: true, shouldValidate: true });
  });
  const removal = useSaveAction(async () => {
    const isSure = await confirm({
      title: `Remove this ${kind}?`,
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
            label={`Remove this ${kind}`}
            disabled={removal.busy}
            onPress={removal.onPress}
          />
        )
      }
      footer={
        <SubmitButton form={form} label="Submit for verification" disabled={uploads.isBusy} />
      }
    >
      {claim?.status === 'rejected' && (
        <Notice tone="error" title="Why it wasn't accepted">
          {claim.rejectionReason}
        </Notice>
      )}
      <Consequence {...props} />
      {kind === 'experience' ? (
        <ExperienceFields form={form} />
      ) : (
        <CertificationFields form={form} />
      )}
      <EvidenceField
        {...{ form, evidence, uploads }}
        label={kind === 'experience' ? 'Reference letter, contract or payslip' : 'The certificate'}
      />
    </Screen>
  );
}

export function EditClaimScreen({ route }: PropsOf<'EditClaim'>): ReactElement {
  const { kind, claimId } = route.params;
  const profile = useMyProfile();
  const title = `${claimId ? 'Edit' : 'Add'} ${kind}`;
  const claim = profile.data?.claims.find(({ id }) => id === claimId);
  return profile.data ? (
    <ClaimEditor {...{ title, kind, claim }} profile={profile.data} />
  ) : (
    <Screen title={title}>
      <NotLoaded query={profile} />
    </Screen>
  );
}
