import { wasWithheld, WENT_THROUGH, type Problem } from '@tendnest/shared';

/** Why a request failed, with a message that is fit to show. */
export class RequestFailure extends Error {
  /** The server's code; `offline` if nothing was sent; `unanswered` if the outcome is unknown. */
  readonly code: string;
  readonly fields: Record<string, string>;
  /** 0 where the server gave no answer. */
  readonly status: number;
  readonly saved: unknown;

  constructor({ code, message, fields = {}, saved }: Problem, status = 0) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.status = status;
    this.saved = saved;
  }
}

export function messageOf(error: unknown): string {
  return error instanceof RequestFailure ? error.message : 'Something went wrong. Try again.';
}

/** The message without its advice to try again, for where a button gives that. */
export function causeOf(error: unknown): string {
  return messageOf(error).replace(/ (Please try|Try) again\.$/, '');
}

export function isUnanswered(error: unknown): boolean {
  return error instanceof RequestFailure && error.code === 'unanswered';
}

export function wentThrough(error: unknown): boolean {
  return error instanceof RequestFailure && error.code === WENT_THROUGH;
}

export function isWithheld(error: unknown): boolean {
  return error instanceof RequestFailure && wasWithheld(error);
}

/** The server answered that it is busy or out of order. */
export function isServerFault(error: unknown): boolean {
  return error instanceof RequestFailure && (error.status === 429 || error.status >= 500);
}

/** The server was out of reach or out of order, which says nothing of this one request. */
export function isOutage(error: unknown): boolean {
  return isServerFault(error) || (error instanceof RequestFailure && error.status === 0);
}
