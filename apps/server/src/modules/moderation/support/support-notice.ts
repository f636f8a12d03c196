import type { NoticeWithSubject } from '#modules/notifications';

/** An operator's words go by mail in full, whatever the member's switches say. */
export function supportNotice(
  { active }: { active: boolean },
  words: Pick<NoticeWithSubject, 'kind' | 'title' | 'body'>
): NoticeWithSubject {
  const notice = { ...words, subject: { type: 'support' }, vital: true } as const;
  // Only urgent news reaches a suspended member, who cannot open the app.
  return active ? { ...notice, urgent: false, alert: 'messages' } : notice;
}
