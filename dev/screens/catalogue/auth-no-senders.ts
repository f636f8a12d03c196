import type { Phone } from '../../browser';
import type { Catalogue } from '../scene';

/** A deployment that can send neither mail nor text messages. */
export const settings = { SMTP_URL: '', MAIL_FROM: '', SMS_URL: '', SMS_TOKEN: '' };

const act = (phone: Phone): Promise<void> =>
  phone.settle().then(() => phone.seeNo('Use my phone number'));

const catalogue: Catalogue = async ({ app }) => {
  await app('sign-up', { screen: 'SignUp', act });
  await app('sign-in', { screen: 'SignIn', act });
  await app('lost-password', {
    screen: 'SignIn',
    act: (phone) => phone.tap('Forgot your password?'),
  });
};

export default catalogue;
