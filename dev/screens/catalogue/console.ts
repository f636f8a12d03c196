import { addOperator, newOperator } from '../../cast';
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
  const enrolled = await addOperator(stack, { email: 'noor@example.com' });
  await desk('sign-in-code', {
    path: '/',
    async act(window) {
      await window.fill('Email', enrolled.email);
      await window.fill('Password', enrolled.password);
      await window.tap('Sign in');
      await window.see('Enter your code');
    },
  });
  await desk('two-step-sign-in', {
    as: operator,
    path: '/audit-log',
    async act(window) {
      await window.tap('Add two-step sign-in');
      await window.see('Or type in this key:');
    },
  });
  await desk('audit-log', { as: operator, path: '/audit-log', fetches: true });
};

export default catalogue;
