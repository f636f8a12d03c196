import { newOperator } from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, desk }) => {
  const operator = await newOperator(stack);
  await desk('sign-in', { path: '/' });
  await desk('sign-in-refused', {
    path: '/',
    async act(window) {
      await window.fill('Email', operator.email);
      await window.fill('Password', 'not the password');
      await window.tap('Sign in');
      await window.see('Wrong email or password');
    },
  });
  await desk('audit-log', { as: operator, path: '/audit-log', fetches: true });
};

export default catalogue;
