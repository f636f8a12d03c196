import type { ReactElement } from 'react';
import type { PropsOf } from '@/navigation';
import { JobForm } from '../components/JobForm';
import { Prefilled } from '../components/Prefilled';
import type { Prefill } from '../jobDraft';

function EditForm({ family, earlier }: Prefill): ReactElement {
  return <JobForm family={family} edited={earlier} />;
}

export function EditJobScreen({ route }: PropsOf<'EditJob'>): ReactElement {
  return <Prefilled title="Edit your job" likeJobId={route.params.jobId} Form={EditForm} />;
}
