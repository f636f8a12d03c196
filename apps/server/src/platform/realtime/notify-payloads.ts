/** PostgreSQL takes payloads of under 8,000 bytes. */
const PART_LENGTH = 7900;

/** Cuts a message into payloads for `NOTIFY`, each led by the number of those that follow. */
export function toPayloads(message: unknown): string[] {
  const text = Buffer.from(JSON.stringify(message)).toString('base64');
  const length = Math.ceil(text.length / PART_LENGTH);
  return Array.from(
    { length },
    (_, index) =>
      `${length - index - 1} ${text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)}`
  );
}

/** Joins them again. The payloads of one transaction arrive together and in order. */
export class PayloadReader<Message> {
  private readonly parts: string[] = [];

  /** Gives the message that this payload completes. */
  read(payload: string): Message | undefined {
    const [following, part = ''] = payload.split(' ');
    this.parts.push(part);
    if (following !== '0') return undefined;
    return JSON.parse(Buffer.from(this.parts.splice(0).join(''), 'base64').toString());
  }
}
