const LONGEST_FAULT = 200;

export interface SendFailure {
  /** For the operator and the log. It names nobody. */
  fault: string;
  /** Nothing that the operator could mend would get this message through. */
  isFinal: boolean;
}

/** RFC 3463 and 7505: no such mailbox or domain, a malformed or moved address, a disabled box. */
const BAD_RECIPIENT_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const BAD_RECIPIENT_WORDS =
  /no such|unknown (user|recipient)|user unknown|not exist|mailbox (unavailable|not found)|unrouteable/i;
const OUR_FAULT_WORDS = /relay|sender|auth/i;

/** The gateway understood who is asking, and will not take this number or text. */
const FINAL_SMS_STATUSES = [400, 410, 413, 422];

export interface MailError {
  message: string;
  command?: string;
  response?: string;
}

/** Servers refuse a sender, a missing login and relaying at this step too, and with a 5xx too. */
function isBadRecipient({ command, response = '' }: MailError, fault: string): boolean {
  if (command !== 'RCPT TO' || !response.startsWith('5')) return false;
  const status = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response)?.[1];
  if (status) return BAD_RECIPIENT_STATUSES.includes(status);
  return BAD_RECIPIENT_WORDS.test(fault) && !OUR_FAULT_WORDS.test(fault);
}

function withoutRecipient(reply: string, recipient: string): string {
  const [mailbox] = recipient.toLowerCase().split('@');
  const [firstLine = ''] = reply.split('\n');
  return firstLine
    .split(/\s+/)
    .filter((word) => !word.includes('@'))
    .filter((word) => word.toLowerCase().replace(/^[<("']+|[>)"'.,:]+$/g, '') !== mailbox)
    .join(' ')
    .slice(0, LONGEST_FAULT);
}

/** Mail servers penalise a sender who keeps trying an address that they have refused for good. */
export function mailFailure(error: MailError, recipient: string): SendFailure {
  const { command, message, response = message } = error;
  const fault = withoutRecipient(command === 'RCPT TO' ? response : message, recipient);
  return { fault, isFinal: isBadRecipient(error, fault) };
}

export function smsRefusal(status: number): SendFailure {
  return {
    fault: `The gateway answered HTTP ${status}`,
    isFinal: FINAL_SMS_STATUSES.includes(status),
  };
}
