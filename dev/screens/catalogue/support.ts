import {
  answerSupport,
  newAd,
  newClient,
  newOperator,
  replyToSupport,
  report,
  writeToMember,
  writeToSupport,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const [client, operator] = await Promise.all([newClient(stack), newOperator(stack)]);
  await app('write', {
    as: client,
    screen: 'Support',
    act: (phone) => phone.tap('Write to support'),
  });
  await answerSupport(operator, await writeToSupport(client));
  const ad = await newAd(operator);
  const { id } = await report(client, 'ad', ad.id, {
    reason: 'spam',
    details: 'Its page asks for my card before it shows a price.',
  });
  await app('requests', { as: client, screen: 'Support', fetches: true });
  await desk('queue', { as: operator, path: `/support?id=${id}`, fetches: true });
  const letter = await writeToMember(
    operator,
    client,
    'We saw that nobody came on Friday, and we are sorry. Shall we look for cover?'
  );
  const reply = await replyToSupport(client, letter, 'Yes please, for next Friday at six.');
  await app('letter', { as: client, screen: 'Support' });
  await desk('reply', { as: operator, path: `/support?id=${reply.id}` });
  await stack.restartWith({ OLDEST_APP_VERSION: '99.0.0', APP_STORE_URL: 'https://store.example' });
  await app('update', { as: client, act: (phone) => phone.see('Update Tendnest') });
};

export default catalogue;
