import type { Phone } from '../../browser';
import {
  addPhone,
  codeSentTo,
  deleteAccount,
  newClient,
  newMember,
  newOperator,
  suspendMember,
  somePhoneNumber,
} from '../../cast';
import type { Catalogue } from '../scene';

async function askForCode(phone: Phone): Promise<string> {
  const number = somePhoneNumber();
  await phone.fill('Mobile number', number);
  await phone.tap('Text me a code');
  await phone.see('Check your messages');
  return number;
}

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  await app('welcome', {});
  const leaver = await newMember(stack);
  await app('signed-out', {
    as: leaver,
    once: true,
    async act(phone) {
      await deleteAccount(leaver);
      await phone.see("You've been signed out");
    },
  });
  await app('sign-up', { screen: 'SignUp' });
  await app('sign-up-incomplete', {
    screen: 'SignUp',
    act: (phone) => phone.tap('Create account'),
  });
  await app('sign-in-refused', {
    screen: 'SignIn',
    async act(phone) {
      await phone.fill('Email', 'dana.whitlock@example.com');
      await phone.fill('Password', 'not the password');
      await phone.tap('Sign in');
      await phone.see('Wrong email or password');
    },
  });
  await app('phone-number', { screen: 'PhoneSignIn' });
  await app('phone-code', {
    screen: 'PhoneSignIn',
    act: (phone) => askForCode(phone).then(() => phone.fill('6-digit code', '4821')),
  });
  await app('phone-name', {
    screen: 'PhoneSignIn',
    async act(phone) {
      await phone.fill('6-digit code', await codeSentTo(stack, await askForCode(phone)));
      await phone.see("What's your name?");
    },
  });
  const params = { email: 'dana.whitlock@example.com' };
  await app('lost-password', { screen: 'LostPassword', params });
  await app('new-password', { screen: 'NewPassword', params });
  async function beginReset(phone: Phone, { email }: { email: string }): Promise<void> {
    await phone.fill('Email', email);
    await phone.tap('Email me a code');
    await phone.fill('6-digit code', await codeSentTo(stack, email));
    await phone.fill('New password', 'a fresh start');
    await phone.tap('Save and sign in');
    await phone.see('One more check');
  }
  const lost = { screen: 'LostPassword', params } as const;
  await app('prove-by-answer', {
    ...lost,
    act: async (phone) => beginReset(phone, await newClient(stack)),
  });
  await app('prove-by-phone', {
    ...lost,
    async act(phone) {
      const client = await newClient(stack);
      await addPhone(stack, client);
      await beginReset(phone, client);
    },
  });
  const operator = await newOperator(stack);
  await app('email-claim-referred', {
    ...lost,
    async act(phone) {
      const member = await newMember(stack);
      await suspendMember(operator, member);
      await beginReset(phone, member);
      await phone.tap("This isn't my account");
      await phone.tap('Free my email');
      await phone.see("We're looking into it");
    },
  });
  await desk('email-claims', {
    as: operator,
    path: '/email-claims',
    fetches: true,
    act: (window) => window.text('Robin Hale').first().click(),
  });
  await desk('free-email', {
    as: operator,
    path: '/email-claims',
    act: (window) =>
      window
        .text('Robin Hale')
        .first()
        .click()
        .then(() => window.tap('Free the email')),
  });
  await app('role', { as: await newMember(stack), act: (phone) => phone.tap(/^Client/) });
  await app('role-menu', { as: await newMember(stack), act: (phone) => phone.tap('Your account') });
  await app('role-delete', {
    as: await newMember(stack),
    act: (phone) => phone.tap('Your account').then(() => phone.tap('Delete this account')),
  });
};

export default catalogue;
