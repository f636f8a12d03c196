import html from 'html-template-tag';
import type { InboxMessage } from './message';

const STYLE = `<style>
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 20px; }
  form { display: flex; gap: 8px; align-items: center; }
  input, button { font: inherit; padding: 8px 12px; }
  input { flex: 1; min-width: 0; }
  article { border: 1px solid #8884; border-radius: 16px; margin: 12px 0; padding: 16px; }
  h2 { font-size: 1rem; margin: 4px 0; }
  article p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
</style>`;

function card({ to, subject = 'Text message', text, receivedAt }: InboxMessage): string {
  const linked = html`${text}`.replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  return html`<article>
    <small>To ${to} · ${new Date(receivedAt).toLocaleString()}</small>
    <h2>${subject}</h2>
    <p>$${linked}</p>
  </article>`;
}

export function inboxPage(messages: InboxMessage[], search: string): string {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Tendnest inbox</title>
      $${STYLE}
      <h1>Mail and SMS</h1>
      <form>
        <label for="to">Sent to</label>
        <input id="to" name="to" value="${search}" placeholder="Anyone" />
        <button>Refresh</button>
      </form>
      $${messages.map(card).join('') || '<p>Nothing has arrived yet.</p>'}
    </html>`;
}
