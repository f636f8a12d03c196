import {
  firstNameOf,
  JOB_DESCRIPTION_LENGTH,
  JOB_TITLE_LENGTH,
  rateFor,
  savedByEarlierTry,
  SESSION_MINUTES,
  type OwnJobDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  BelowFold,
  confirm,
  FormProblem,
  ItemRow,
  Notice,
  PriceBar,
  ReadFailure,
  RowGroup,
  Screen,
  Section,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSchemaForm,
} from '@/components';
import { weekLines } from '@/features/availability';
import { searchedFor } from '@/features/browse';
import { NeedFields } from '@/features/family';
import { AddressField, FarPlaceButton, useSameClockTimes, useTimeZoneAt } from '@/features/places';
import { useStack } from '@/navigation';
import { messageOf, useMoney, useNow } from '@/services';
import { useUsualWeek } from '@/services/api/endpoints/availability';
import { useEditJob, useInvite, usePostJob } from '@/services/api/endpoints/jobs';
import { useOutlook } from '@/services/api/endpoints/quickCare';
import { useDraftQuote, type DraftInZone } from '../hooks/useDraftQuote';
import {
  currentDraft,
  firstDraft,
  jobBodyOf,
  jobDraftSchema,
  usualTitle,
  withCareType,
  type JobDraft,
  type Prefill,
} from '../jobDraft';
import { CostCard } from './CostCard';
import { RateField } from './RateField';
import { sessionCountText } from './SessionDates';
import { WhenFields } from './WhenFields';

function Preview(draft: DraftInZone): ReactElement {
  const { quote, error, awaitsConnection } = useDraftQuote(draft);
  if (quote) return <CostCard quote={quote} timeZone={draft.timeZone} />;
  if (error) return <ReadFailure error={error} tone="warning" />;
  if (awaitsConnection) return <Text colour="secondary">The cost shows once you connect.</Text>;
  return (
    <Text colour="secondary">Choose the times and a rate to see each session and its cost.</Text>
  );
}

function PostBar({ label, ...draft }: DraftInZone & { label: string }): ReactElement {
  const { money, shortMoney } = useMoney();
  const { quote } = useDraftQuote(draft);
  if (!quote) return <SubmitButton form={draft.form} label={label} />;
  return (
    <>
      <FormProblem form={draft.form} />
      <PriceBar
        price={quote.week ? shortMoney(quote.week.amount) : money(quote.total)}
        caption={quote.week ? 'a week' : sessionCountText(quote)}
      >
        <SubmitButton form={draft.form} label={label} alone grow />
      </PriceBar>
    </>
  );
}

function JobRate({
  form,
  invitee,
}: Pick<DraftInZone, 'form'> & Pick<Prefill, 'invitee'>): ReactElement {
  const [careType, position] = useWatch({ control: form.control, name: ['careType', 'address'] });
  const nearby = useOutlook(
    { body: { careType, position, start: null, durationMin: SESSION_MINUTES.min } },
    { enabled: !invitee }
  );
  return (
    <RateField
      form={form}
      asked={invitee ? rateFor(invitee, careType) : nearby.data?.medianRate}
      by={invitee && firstNameOf(invitee)}
    />
  );
}

function useUsualHours(invitee: Prefill['invitee']): string | undefined {
  const slots = useUsualWeek(
    { params: { id: invitee?.id ?? '' } },
    { enabled: invitee !== undefined }
  ).data?.slots;
  if (!invitee || !slots?.length) return undefined;
  const lines = weekLines(slots).map(({ days, hours }) => `${days} · ${hours}`);
  return [`${firstNameOf(invitee)} is usually free:`, ...lines].join('\n');
}

/** Posts a job, or changes the one that is `edited`. */
export function JobForm({ edited, ...prefill }: Prefill & { edited?: OwnJobDetail }): ReactElement {
  const { family, earlier, invitee } = prefill;
  const now = useNow();
  // A request that came to nothing is posted for the times that it asked for.
  const isStillWanted = earlier?.direct && !earlier.hire && new Date(earlier.start) > now;
  const timed = isStillWanted ? earlier : edited;
  const stack = useStack();
  const post = usePostJob();
  const edit = useEditJob();
  const invite = useInvite();

  async function save(id: string, draft: JobDraft): Promise<void> {
    await edit.mutateAsync({ params: { id }, body: jobBodyOf(draft) });
    toast.success('Your changes are saved.');
    stack.goBack();
  }

  async function publish(draft: JobDraft): Promise<void> {
    const { id } = await post.mutateAsync({ body: jobBodyOf(draft) });
    if (invitee) {
      await invite
        .mutateAsync({ params: { id }, body: { caregiverId: invitee.id, note: '' } })
        .then(
          () => toast.success(`Your job is posted and ${invitee.displayName} is invited.`),
          (error) =>
            toast.error(`Your job is posted, but the invitation wasn't sent. ${messageOf(error)}`)
        );
    } else toast.success('Your job is posted.');
    stack.replace('JobDetail', { jobId: id });
  }

  function showEarlierTry(error: unknown): void {
    stack.replace('JobDetail', { jobId: savedByEarlierTry<OwnJobDetail>(error).id });
    const uninvited = invitee ? ` ${firstNameOf(invitee)} hasn't been invited yet.` : '';
    void confirm({
      title: 'Your first try went through',
      message: `This job was posted before you made your changes. To use them, close it and post another.${uninvited}`,
      confirmLabel: 'See the job',
      cancelLabel: null,
    });
  }

  const form = useSchemaForm(jobDraftSchema, {
    defaultValues: timed ? currentDraft(family, timed) : firstDraft(prefill),
    onSubmit: (draft) => (edited ? save(edited.id, draft) : publish(draft).catch(showEarlierTry)),
  });
  const address = useWatch({ control: form.control, name: 'address' });
  const timeZone = useTimeZoneAt(address ?? searchedFor().near ?? undefined);
  useSameClockTimes(form, ['start', 'end'], timeZone);
  const title = useWatch({ control: form.control, compute: usualTitle });
  const usualHours = useUsualHours(invitee);
  const postLabel = invitee ? 'Post and invite' : 'Post job';

  return (
    <Screen
      title={edited ? 'Edit your job' : 'Post a job'}
      footer={
        <PostBar form={form} timeZone={timeZone} label={edited ? 'Save changes' : postLabel} />
      }
    >
      {edited && edited.applicantCount > 0 && (
        <Notice>
          If you change more than the title and description, we ask your applicants again.
        </Notice>
      )}
      {invitee && (
        <RowGroup>
          <ItemRow
            face={invitee}
            title={`Inviting ${firstNameOf(invitee)}`}
            subtitle="Other caregivers nearby can apply too."
          />
        </RowGroup>
      )}
      <NeedFields
        form={form}
        dependants={family.dependants}
        onCareType={(careType) =>
          form.reset(withCareType(form.getValues(), careType, invitee), { keepDefaultValues: true })
        }
      />
      <Section title="When">
        <WhenFields form={form} timeZone={timeZone} startHint={usualHours} />
      </Section>
      <BelowFold>
        <Section title="Place and pay">
          <AddressField
            form={form}
            name="address"
            label="Address"
            hint="Only the caregiver you book sees the street."
          />
          <FarPlaceButton form={form} name="address" />
          <JobRate form={form} invitee={invitee} />
        </Section>
        <Section
          title="About the job"
          hint="Every caregiver nearby can read this, so leave out names."
        >
          <TextField
            form={form}
            name="title"
            label="Title (optional)"
            placeholder={title}
            limit={JOB_TITLE_LENGTH}
          />
          <TextField
            form={form}
            name="description"
            label="Description (optional)"
            placeholder="What the time looks like, and what matters to you"
            multiline
            limit={JOB_DESCRIPTION_LENGTH}
          />
        </Section>
        <Section title="Sessions and cost">
          <Preview form={form} timeZone={timeZone} />
        </Section>
      </BelowFold>
    </Screen>
  );
}
