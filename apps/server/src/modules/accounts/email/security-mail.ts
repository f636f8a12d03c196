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
    text: `${news.join(' ')}\n\nIf that was you, there is nothing to do. If it was not, contact Tendnest support at once.`,
  };
}
