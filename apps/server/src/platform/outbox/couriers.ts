import { Injectable } from '@nestjs/common';
import { SECOND_MS } from '@tendnest/shared';
import { createTransport } from 'nodemailer';
import { Settings } from '../config/settings';
import type { OutgoingMessage } from './outgoing-message.entity';

const TIMEOUT_MS = 10 * SECOND_MS;

type Courier = (message: OutgoingMessage) => Promise<unknown>;

function smtpCourier(url: string, from: string | undefined): Courier {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return ({ recipient, subject, text }) =>
    transport.sendMail({ from, to: recipient, subject: subject ?? undefined, text });
}

function smsCourier(url: string, token: string | undefined): Courier {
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

/** The way to send on each channel that the settings name. */
@Injectable()
export class Couriers {
  readonly mail?: Courier;
  readonly sms?: Courier;

  constructor({ values }: Settings) {
    if (values.SMTP_URL) this.mail = smtpCourier(values.SMTP_URL, values.MAIL_FROM);
    if (values.SMS_URL) this.sms = smsCourier(values.SMS_URL, values.SMS_TOKEN);
  }
}
