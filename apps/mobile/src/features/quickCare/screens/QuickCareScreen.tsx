import type { ReactElement } from 'react';
import { Prefilled } from '@/features/jobs';
import type { PropsOf } from '@/navigation';
import { QuickCareForm } from '../components/QuickCareForm';

export function QuickCareScreen({ route }: PropsOf<'QuickCare'>): ReactElement {
  return <Prefilled title="Quick care" {...route.params} Form={QuickCareForm} />;
}
