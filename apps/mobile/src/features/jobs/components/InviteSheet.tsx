import {
  APPLICATION_NOTE_LENGTH,
  applicationNoteInput,
  firstNameOf,
  idField,
  type OpenJob,
  type Person,
} from '@tendnest/shared';
import { useEffect, type ReactElement } from 'react';
import { z } from 'zod';
import {
  Button,
  checkable,
  ChoiceCard,
  Column,
  Empty,
  Fact,
  Field,
  Loaded,
  Sheet,
  Skeleton,
  SubmitButton,
  TextField,
  toast,
  useSchemaForm,
} from '@/components';
import { useStack } from '@/navigation';
import { useNow } from '@/services';
import { useInvite, useOpenJobs } from '@/services/api/endpoints/jobs';
import { whenText } from '../jobWords';
import { JobHeading } from './JobHeading';

const invitationForm = applicationNoteInput.extend({
  jobId: z.string().min(1, 'Choose a job').pipe(idField),
});

interface Props {
  caregiver: Pick<Person, 'id' | 'displayName'>;
  onClose: () => void;
}

export function canInviteTo({ application }: OpenJob): boolean {
  return application === null || application.status === 'declined';
}

export function InviteSheet({ caregiver, onClose }: Props): ReactElement {
  const { navigate } = useStack();
  const now = useNow();
  const jobs = useOpenJobs({ params: { id: caregiver.id } });
  const choices = jobs.data?.items.filter(canInviteTo) ?? [];
  const invite = useInvite();
  const form = useSchemaForm(invitationForm, {
    defaultValues: { jobId: '', note: '' },
    askBeforeLeaving: false,
    onSubmit: async ({ jobId, note }) => {
      await invite.mutateAsync({
        params: { id: jobId },
        body: { caregiverId: caregiver.id, note },
      });
      onClose();
      toast.success(`${caregiver.displayName} is invited.`);
    },
  });

  const { setValue } = form;
  const [first, second] = choices;
  const onlyJobId = second ? undefined : first?.id;
  useEffect(() => {
    if (onlyJobId) setValue('jobId', onlyJobId);
  }, [onlyJobId, setValue]);

  async function postNew(): Promise<void> {
    if (form.getValues('note') !== '' && !(await form.discard())) return;
    onClose();
    navigate('PostJob', { inviteCaregiverId: caregiver.id });
  }

  return (
    <Sheet
      visible
      title={`Invite ${firstNameOf(caregiver)}`}
      form={form}
      onClose={onClose}
      footer={first && <SubmitButton form={form} label="Send invitation" />}
    >
      <Loaded query={jobs} placeholder={<Skeleton cards={1} />}>
        {() =>
          choices.length === 0 ? (
            <Empty
              icon="briefcase-outline"
              title="Say what you need first"
              message="Post a job, and your invitation goes with it."
              action={{ label: 'Post a job', onPress: postNew }}
            />
          ) : (
            <>
              <Field form={form} name="jobId" label="Which job?">
                {(field) => (
                  <Column gap={8} role="radiogroup" aria-label="Which job?">
                    {choices.map((job) => (
                      <ChoiceCard key={job.id} {...checkable(field, job.id)}>
                        <JobHeading job={job} />
                        <Fact icon="time-outline">{whenText(job, now)}</Fact>
                      </ChoiceCard>
                    ))}
                  </Column>
                )}
              </Field>
              <Button
                variant="quiet"
                compact
                icon="add"
                label="Post a new job instead"
                onPress={postNew}
              />
              <TextField
                form={form}
                name="note"
                label="Note (optional)"
                hint="Nothing is booked until you confirm and pay."
                multiline
                limit={APPLICATION_NOTE_LENGTH}
              />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
