import { DAY_MS } from '@tendnest/shared';
import type { Driver } from '../../browser';
import {
  attendedSession,
  newClient,
  newFreeCaregiver,
  newOperator,
  setUpPayouts,
  suspendMember,
  type Member,
} from '../../cast';
import type { Catalogue } from '../scene';

const open =
  (name: string, button?: string) =>
  async (page: Driver): Promise<void> => {
    await page.text(name).click();
    if (button) await page.tap(button);
  };

const catalogue: Catalogue = async ({ stack, desk }) => {
  const [as, client] = await Promise.all([newOperator(stack), newClient(stack)]);
  await desk('empty', { as, path: '/payouts' });

  const earn = async (displayName: string, account: 'works' | 'closed'): Promise<Member> => {
    const caregiver = await newFreeCaregiver(stack, { displayName });
    await setUpPayouts(caregiver, account);
    await attendedSession(stack, client, caregiver);
    return caregiver;
  };
  await earn('Maya Okafor', 'works');
  await earn('Inés Núñez', 'closed');
  await suspendMember(as, await earn('Robin Hale', 'works'));
  await stack.advance(2 * DAY_MS);

  await desk('sent', { as, path: '/payouts', act: open('Maya Okafor') });
  await desk('in-doubt', { as, path: '/attention', act: open('Inés Núñez') });
  await desk('release', { as, path: '/attention', act: open('Robin Hale', 'Release') });
};
export default catalogue;
