export interface InboxMessage {
  channel: 'mail' | 'sms';
  /** An email address, or a phone number in E.164 form. */
  to: string;
  /** The sender that an SMS asked for. */
  from?: string;
  subject?: string;
  text: string;
  /** An ISO instant, by the stack's clock. */
  receivedAt: string;
}
