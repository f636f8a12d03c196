const IF_NOT_YOU =
  'If that was you, there is nothing to do. If it was not, contact Tendnest support at once.';

export const FIRST_NUMBER_MAIL = {
  subject: 'A phone number was added to your Tendnest account',
  text: `A phone number has just been added to your Tendnest account, and can be used to sign in.\n\n${IF_NOT_YOU}`,
};

export function securityMail(
  detail: 'password' | 'email' | 'phone number',
  effects: string[] = []
): {
  subject: string;
  text: string;
} {
  const news = [`The ${detail} on your Tendnest account has just been changed.`, ...effects];
  return {
    subject: `Your Tendnest ${detail} was changed`,
    text: `${news.join(' ')}\n\n${IF_NOT_YOU}`,
  };
}
