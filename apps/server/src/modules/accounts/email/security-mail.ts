export function securityMail(detail: 'password' | 'email' | 'phone number'): {
  subject: string;
  text: string;
} {
  return {
    subject: `Your Tendnest ${detail} was changed`,
    text: `The ${detail} on your Tendnest account has just been changed.\n\nIf that was you, there is nothing to do. If it was not, contact Tendnest support at once.`,
  };
}
