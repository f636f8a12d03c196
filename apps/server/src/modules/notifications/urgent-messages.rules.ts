import type { Outgoing } from '#platform';

/** The addresses at which a member allows urgent alerts. */
export interface Reach {
  phone: string | null;
  email: string | null;
  emailConfirmed: boolean;
  active: boolean;
}

const FOOTER = 'Open Tendnest for the details. You can turn these emails off in Settings.';

/** An unconfirmed address may be a stranger's, so it learns only that there is news. */
const WITHOUT_DETAILS = {
  subject: 'You have an urgent update in Tendnest',
  text: `Confirm your email in Settings to read updates like this one here.\n\n${FOOTER}`,
};

interface News {
  title: string;
  body: string;
}

function letterFor(
  { emailConfirmed, active }: Reach,
  { title, body }: News,
  supportUrl: string | undefined
): { subject: string; text: string } {
  if (active)
    return emailConfirmed ? { subject: title, text: `${body}\n\n${FOOTER}` } : WITHOUT_DETAILS;
  // A suspended member cannot get into the app.
  const where = supportUrl ? `: ${supportUrl.replace(/^mailto:/, '')}` : '.';
  const footer = `To ask about this, contact Tendnest support${where}`;
  return emailConfirmed
    ? { subject: title, text: `${body}\n\n${footer}` }
    : { subject: 'Your Tendnest account is suspended', text: footer };
}

export function urgentMessages(
  reach: Reach,
  news: News,
  supportUrl: string | undefined
): Outgoing[] {
  const [{ phone, email }, { title, body }] = [reach, news];
  const messages: Outgoing[] = [];
  if (phone)
    messages.push({ channel: 'sms', recipient: phone, text: `Tendnest: ${title}\n${body}` });
  if (email)
    messages.push({ channel: 'mail', recipient: email, ...letterFor(reach, news, supportUrl) });
  return messages;
}
