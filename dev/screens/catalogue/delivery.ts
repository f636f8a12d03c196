import { authRoutes } from '@tendnest/shared';
import { newMember, newOperator, somePhoneNumber } from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, desk }) => {
  const page = { as: await newOperator(stack), path: '/delivery' };
  await desk('all-well', page);

  await newMember(stack, { email: 'typo@example.invalid' });
  await stack.settle();
  stack.inbox.deniesRelay = true;
  stack.inbox.smsRefusal = 402;
  await Promise.all([
    newMember(stack),
    newMember(stack),
    stack.nobody.call(authRoutes.sendPhoneCode, { body: { phone: somePhoneNumber() } }),
  ]);
  await stack.settle();
  await desk('held-up', { ...page, fetches: true });
};

export default catalogue;
