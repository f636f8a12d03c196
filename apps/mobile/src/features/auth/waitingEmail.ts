import { emailText, type Me } from '@tendnest/shared';

/** The address that has yet to be confirmed, as its owner would write it. */
export function waitingEmail({ email, emailConfirmed, pendingEmail }: Me): string | null {
  const waiting = pendingEmail ?? (emailConfirmed ? null : email);
  return waiting && emailText(waiting);
}
