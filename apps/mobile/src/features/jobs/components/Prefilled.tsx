import type { ComponentType, ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components';
import { useCaregiverProfile } from '@/services/api/endpoints/caregivers';
import { useFamily } from '@/services/api/endpoints/family';
import { useJob } from '@/services/api/endpoints/jobs';
import type { Prefill } from '../jobDraft';

interface Props {
  title: string;
  likeJobId?: string;
  inviteCaregiverId?: string;
  Form: ComponentType<Prefill>;
}

/** Shows a form for asking for care once all that it starts from has loaded. */
export function Prefilled({
  title,
  likeJobId = '',
  inviteCaregiverId = '',
  Form,
}: Props): ReactElement {
  const family = useFamily();
  const earlier = useJob({ params: { id: likeJobId } }, { enabled: likeJobId !== '' });
  const invitee = useCaregiverProfile(
    { params: { id: inviteCaregiverId } },
    { enabled: inviteCaregiverId !== '' }
  );
  const awaited = [likeJobId && earlier, inviteCaregiverId && invitee].find(
    (read) => read && !read.data
  );
  if (family.data && !awaited) {
    return <Form family={family.data} earlier={earlier.data} invitee={invitee.data} />;
  }
  return (
    <Screen title={title}>
      <NotLoaded query={awaited || family} />
    </Screen>
  );
}
