export interface InboxMessage {
  channel: 'mail' | 'sms';
  /** An email address, or a phone number in E.164 form. */
  to: string;
  /** The sender that an SMS asked for. */
  from?: string;
  subject?: string;
  text: string;
  /** Where a mail program's own Unsubscribe button would post, if the headers allow one. */
  oneClickUrl?: string;
  /** An ISO instant, by the stack's clock. */
  receivedAt: string;
}
