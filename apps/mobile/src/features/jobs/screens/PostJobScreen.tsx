import type { ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { useCaregiverProfile } from '@/services/api/endpoints/caregivers';
import { useFamily } from '@/services/api/endpoints/family';
import { useJob } from '@/services/api/endpoints/jobs';
import { JobForm } from '../components/JobForm';

export function PostJobScreen({ route }: PropsOf<'PostJob'>): ReactElement {
  const { likeJobId = '', inviteCaregiverId = '' } = route.params ?? {};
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
    return <JobForm family={family.data} earlier={earlier.data} invitee={invitee.data} />;
  }
  return (
    <Screen title="Post a job">
      <NotLoaded query={awaited || family} />
    </Screen>
  );
}
