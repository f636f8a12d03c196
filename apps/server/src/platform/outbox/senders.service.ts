import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { SECOND_MS } from '@tendnest/shared';
import { createTransport } from 'nodemailer';
import { Settings } from '../config/settings';
import type { OutgoingMessage } from './outgoing-message.entity';

export const SENDS_AT_ONCE = 8;
const TIMEOUT_MS = 10 * SECOND_MS;

type Sender = (message: OutgoingMessage) => Promise<unknown>;

function smsSender(url: string, token: string | undefined): Sender {
  return async ({ id, recipient, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'idempotency-key': id,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ to: recipient, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error('The SMS gateway refused'), {
        code: `HTTP ${response.status}`,
      });
    }
  };
}

/** Mail servers penalise a sender who keeps trying an address that they have refused for good. */
export function isUnknownRecipient(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

/** The way to send on each channel that the settings name. */
@Injectable()
export class SendersService implements OnApplicationShutdown {
  readonly mail?: Sender;
  readonly sms?: Sender;
  private readonly smtp?: { close(): void };

  constructor({ values }: Settings) {
    if (values.SMS_URL) this.sms = smsSender(values.SMS_URL, values.SMS_TOKEN);
    if (!values.SMTP_URL) return;
    const smtp = createTransport({
      url: values.SMTP_URL,
      pool: true,
      maxConnections: SENDS_AT_ONCE,
      // The outbox does the retrying.
      maxRequeues: 0,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    this.smtp = smtp;
    this.mail = ({ recipient, subject, text }) =>
      smtp.sendMail({ from: values.MAIL_FROM, to: recipient, subject: subject ?? undefined, text });
  }

  onApplicationShutdown(): void {
    this.smtp?.close();
  }
}
