import { CHANGED_SINCE_SEEN, type Problem } from '@tendnest/shared';

/** An expected "no", with a message that the app shows as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
    readonly saved?: unknown
  ) {
    super(message);
  }

  /** `fields` maps a dotted path in the request to what is wrong with it. */
  static invalid(fields: Record<string, string>): Refusal {
    const [first, ...others] = Object.values(fields);
    const message = first && others.length === 0 ? first : 'Some details need another look.';
    return new Refusal(400, 'invalid_input', message, fields);
  }

  /** Also for what exists but is not the caller's, so that ids reveal nothing. */
  static notFound(thing: string): Refusal {
    return new Refusal(404, 'not_found', `We couldn't find that ${thing}.`);
  }

  /** Well formed, but the state of things does not allow it. `saved` is in wire form. */
  static conflict(code: string, message: string, saved?: unknown): Refusal {
    return new Refusal(409, code, message, undefined, saved);
  }

  /** The write carried another version than the current one, which `saved` gives in wire form. */
  static changedSinceSeen(thing: string, saved: unknown): Refusal {
    const message = `This ${thing} has changed since you opened it. Look at it again.`;
    return Refusal.conflict(CHANGED_SINCE_SEEN, message, saved);
  }

  static unavailable(code: string, message: string): Refusal {
    return new Refusal(503, code, message);
  }

  get problem(): Problem {
    return { code: this.code, message: this.message, fields: this.fields, saved: this.saved };
  }
}
