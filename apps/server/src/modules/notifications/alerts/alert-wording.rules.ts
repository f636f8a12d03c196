import { alertKindNames, type AlertKind } from '@tendnest/shared';

export interface News {
  kind: AlertKind;
  title: string;
  body: string;
  /** The page that opens it in the app. */
  link?: string;
}

interface Reader {
  emailConfirmed: boolean;
  active: boolean;
}

const paragraphs = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join('\n\n');

/** Drops the sentences that quote a member, whose words may hold an address or a child's name. */
export function withoutQuotes(text: string): string {
  const [opening, closing] = [text.indexOf('“'), text.lastIndexOf('”')];
  if (opening < 0) return text;
  const before = /^.*[.?!] /s.exec(text.slice(0, opening))?.[0] ?? '';
  const after = closing > opening ? /[.?!] (.*)/s.exec(text.slice(closing))?.[1] : undefined;
  return `${before}${after ?? ''}`.trim();
}

export function textOf({ title, body, link }: News): string {
  return [`Tendnest: ${title}`, body, link].filter(Boolean).join('\n');
}

export function letterOf(
  { kind, title, body, link }: News,
  { emailConfirmed, active }: Reader,
  { unsubscribeUrl, supportUrl }: { unsubscribeUrl?: string; supportUrl?: string }
): { subject: string; text: string } {
  const where = supportUrl ? `: ${supportUrl.replace(/^mailto:/, '')}` : '.';
  const ask = `To ask about this, contact Tendnest support${where}`;
  if (!active) {
    // A suspended member cannot get into the app.
    return emailConfirmed
      ? { subject: title, text: paragraphs(body, ask) }
      : { subject: 'Your Tendnest account is suspended', text: ask };
  }
  const open = link && `Open it in Tendnest:\n${link}`;
  const stop = (what: string): string | undefined =>
    unsubscribeUrl && `${what}:\n${unsubscribeUrl}`;
  if (emailConfirmed) {
    const footer = stop(`Unsubscribe from ${alertKindNames[kind].toLowerCase()}`) ?? ask;
    return { subject: title, text: paragraphs(body, open, footer) };
  }
  // An unconfirmed address may be a stranger's, so it learns only that there is news.
  return {
    subject: `You have an ${kind === 'urgent' ? 'urgent ' : ''}update in Tendnest`,
    text: paragraphs(
      open,
      'Confirm your email in Settings to read updates like this one here.',
      stop('Not your account? Unsubscribe')
    ),
  };
}
