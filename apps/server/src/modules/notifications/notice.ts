import type { AlertKind, NotificationSubject } from '@tendnest/shared';

export interface Notice {
  /** For programs, as "session_cancelled". */
  kind: string;
  title: string;
  /** Put a member's own words in “curly quotes”, which keeps them out of mail and SMS. */
  body: string;
  subject?: NotificationSubject;
  /** Also goes at once by SMS and mail, as each recipient's settings allow. */
  urgent?: boolean;
  /** Goes out whatever those settings say: an intruder can change them, and a suspended member can't. */
  vital?: boolean;
  /** If still unseen after five minutes it goes by mail, and by SMS if `deadline` is within a day. */
  alertIfUnseen?: boolean;
  /** When it is too late to hear of it. At night, an SMS waits for the morning unless this is near. */
  deadline?: Date;
  /**
   * A later notice with the same key, or `withdraw`, marks it read and stops the mail and SMS that
   * still wait. Whatever asks for something needs one, since that may be done from any screen.
   */
  key?: string;
  /** For mere news: ends the notices with this key, and is itself left for its reader. */
  ends?: string;
  /** Sends it outside the app under another switch than those of `urgent` and `alertIfUnseen`. */
  alert?: AlertKind;
  /** How long that SMS or mail is still worth sending after an outage. */
  usefulForMs?: number;
  /** The member whose name or words it holds, with whom it is erased, or the request it offers. */
  aboutId?: string;
  /** For news that must arrive even if that member leaves: its body from then on. */
  namelessBody?: string;
}

/** Whatever reaches the inbox opens something. */
export type NoticeWithSubject = Notice & { subject: NotificationSubject };

export const isUrgent = ({ vital = false, urgent = vital }: Notice): boolean => urgent;

/** Nothing for a notice that stays in the app. */
export function alertKindOf(notice: Notice): AlertKind | undefined {
  if (notice.alert) return notice.alert;
  if (isUrgent(notice)) return 'urgent';
  return notice.alertIfUnseen ? 'requests' : undefined;
}
