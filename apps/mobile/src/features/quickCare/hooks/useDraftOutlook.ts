import { quickCareRoutes, type RouteRequest } from '@tendnest/shared';
import { useWatch } from 'react-hook-form';
import type { SchemaForm } from '@/components';
import { useOutlook } from '@/services/api/endpoints/quickCare';

export type RequestForm = SchemaForm<RouteRequest<typeof quickCareRoutes.request>['body']>;

/** Who is free for the request as it stands, and what they usually ask. */
export function useDraftOutlook({ control }: RequestForm): ReturnType<typeof useOutlook> {
  const [careType, address, start, durationMin] = useWatch({
    control,
    name: ['careType', 'address', 'start', 'durationMin'],
  });
  const { data: body } = quickCareRoutes.outlook.body.safeParse({
    careType,
    position: address,
    start,
    durationMin,
  });
  return useOutlook({ body }, { enabled: body !== undefined });
}
