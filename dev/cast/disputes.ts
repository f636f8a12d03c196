import { disputeRoutes, type RouteRequest, type SessionDispute } from '@tendnest/shared';
import type { Visitor } from '../http';

export async function openDispute(
  client: Visitor,
  { id }: { id: string },
  report: Partial<RouteRequest<typeof disputeRoutes.open>['body']> = {}
): Promise<SessionDispute> {
  const { dispute } = await client.call(disputeRoutes.open, {
    params: { id },
    body: {
      reason: 'left_early',
      account: 'We came home to find that she had already gone.',
      ...report,
    },
  });
  if (!dispute) throw new Error('The dispute was not opened');
  return dispute;
}

export async function answerDispute(
  caregiver: Visitor,
  { id }: { id: string },
  account = 'Their grandmother arrived and said that I could go.'
): Promise<void> {
  await caregiver.call(disputeRoutes.answer, { params: { id }, body: { account } });
}
