import type { ReactElement } from 'react';
import type { PropsOf } from '@/navigation';
import { JobForm } from '../components/JobForm';
import { Prefilled } from '../components/Prefilled';

export function PostJobScreen({ route }: PropsOf<'PostJob'>): ReactElement {
  return <Prefilled title="Post a job" {...route.params} Form={JobForm} />;
}
