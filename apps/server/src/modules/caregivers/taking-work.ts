import { Refusal, type Tx } from '#platform';
import { Caregiver } from './caregiver.entity';

export const notTakingWork = (): Refusal =>
  Refusal.conflict('not_taking_work', "This caregiver isn't taking new work just now.");

export async function assertTakingWork(tx: Tx, id: string): Promise<void> {
  if (!(await tx.manager.existsBy(Caregiver, { id, listed: true }))) throw notTakingWork();
}
