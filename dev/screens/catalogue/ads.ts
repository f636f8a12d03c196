import { newAd, newClient, newOperator } from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const operator = await newOperator(stack);
  await desk('none', { as: operator, path: '/ads', fetches: true });
  await newAd(operator, {
    title: 'Rain gear for small explorers',
    link: 'https://puddles.example',
    running: false,
  });
  const { id } = await newAd(operator);
  await desk('list', { as: operator, path: `/ads?id=${id}` });
  await desk('edit', { as: operator, path: `/ads?id=${id}`, act: (window) => window.tap('Edit') });
  await app('on-home', {
    as: await newClient(stack),
    act: (phone) => phone.control(/^Ad: /).scrollIntoViewIfNeeded(),
  });
};

export default catalogue;
