import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { SECOND_MS } from '@tendnest/shared';
import { createTransport } from 'nodemailer';
import { Settings } from '../config/settings';
import type { OutgoingMessage } from './outgoing-message.entity';
import { mailFailure, smsRefusal, type MailError, type SendFailure } from './send-failure.rules';

export const SENDS_AT_ONCE = 8;
const TIMEOUT_MS = 10 * SECOND_MS;

/** Gives nothing once the message is handed over. */
type Sender = (message: OutgoingMessage) => Promise<SendFailure | undefined>;

function smsSender(url: string, { SMS_TOKEN, SMS_FROM }: Settings['values']): Sender {
  return async ({ id, recipient, text }) => {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': id,
          ...(SMS_TOKEN && { authorization: `Bearer ${SMS_TOKEN}` }),
        },
        body: JSON.stringify({ from: SMS_FROM, to: recipient, text }),
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      return response.ok ? undefined : smsRefusal(response.status);
    } catch (error) {
      // Not the error's words, which can repeat a secret in the gateway's address.
      const { name, cause } = error as Error & { cause?: { code?: string } };
      return { fault: `The gateway did not answer (${cause?.code ?? name})`, isFinal: false };
    }
  };
}

/** RFC 8058: a mail program posts to this address when its own Unsubscribe button is pressed. */
function oneClickHeaders(url: string): Record<string, string> {
  return { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
}

/** The way to send on each channel that the settings name. */
@Injectable()
export class SendersService implements OnApplicationShutdown {
  readonly mail?: Sender;
  readonly sms?: Sender;
  private readonly smtp?: { close(): void };

  constructor({ values }: Settings) {
    if (values.SMS_URL) this.sms = smsSender(values.SMS_URL, values);
    if (!values.SMTP_URL) return;
    const smtp = createTransport({
      url: values.SMTP_URL,
      // A password never travels in clear.
      ...(new URL(values.SMTP_URL).password && { requireTLS: true }),
      pool: true,
      maxConnections: SENDS_AT_ONCE,
      // The outbox does the retrying.
      maxRequeues: 0,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    this.smtp = smtp;
    this.mail = ({ recipient, subject, text, unsubscribeUrl }) =>
      smtp
        .sendMail({
          from: values.MAIL_FROM,
          to: recipient,
          subject: subject ?? undefined,
          text,
          headers: unsubscribeUrl ? oneClickHeaders(unsubscribeUrl) : undefined,
        })
        .then(
          () => undefined,
          (error: MailError) => mailFailure(error, recipient)
        );
  }

  onApplicationShutdown(): void {
    this.smtp?.close();
  }
}
