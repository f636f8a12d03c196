import { leaveSetup } from '@/navigation';
import { saveMyProfile } from '@/services/api/endpoints/caregivers';

export async function finishSetup(next?: 'Availability'): Promise<void> {
  await saveMyProfile({ setupFinished: true });
  leaveSetup(next);
}
