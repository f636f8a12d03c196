import type { Outgoing } from '#platform';

/** The addresses at which a member allows urgent alerts. */
export interface Reach {
  phone: string | null;
  email: string | null;
  emailConfirmed: boolean;
}

const FOOTER = 'Open Tendnest for the details. You can turn these emails off in Settings.';

/** An unconfirmed address may be a stranger's, so it learns only that there is news. */
const WITHOUT_DETAILS = {
  subject: 'You have an urgent update in Tendnest',
  text: `Confirm your email in Settings to read updates like this one here.\n\n${FOOTER}`,
};

export function urgentMessages(
  { phone, email, emailConfirmed }: Reach,
  { title, body }: { title: string; body: string }
): Outgoing[] {
  const messages: Outgoing[] = [];
  if (phone)
    messages.push({ channel: 'sms', recipient: phone, text: `Tendnest: ${title}\n${body}` });
  if (email) {
    const letter = emailConfirmed
      ? { subject: title, text: `${body}\n\n${FOOTER}` }
      : WITHOUT_DETAILS;
    messages.push({ channel: 'mail', recipient: email, ...letter });
  }
  return messages;
}
