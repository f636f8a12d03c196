import { replaceEqualDeep } from '@tanstack/react-query';
import { onSignOut } from '../storage/signIn';

// Replies are `no-store`, since nothing could purge an address from the system's cache on disk.
// So the app sends `If-None-Match` itself. A reply held here is used only after a 304.

const MOST_REPLIES = 200;

interface TaggedReply {
  etag: string;
  reply: unknown;
}

/** By address, with the one used longest ago first. */
const replies = new Map<string, TaggedReply>();
onSignOut(() => replies.clear());

export function taggedReply(url: string): TaggedReply | undefined {
  return replies.get(url);
}

export function keepTagged(url: string, tagged: TaggedReply): void {
  replies.delete(url);
  replies.set(url, tagged);
  const [oldest] = replies.keys();
  if (oldest && replies.size > MOST_REPLIES) replies.delete(oldest);
}

export function dropTagged(url: string): void {
  replies.delete(url);
}

/** Nothing if the phone has changed its copy since the server sent it. */
export function tagOf(url: string, copy: unknown): string | undefined {
  const sent = replies.get(url);
  return sent && replaceEqualDeep(sent.reply, copy) === sent.reply ? sent.etag : undefined;
}
