import { hash } from 'node:crypto';
import { palettes, type Palette } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import html from 'html-template-tag';

const variablesOf = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');

const STYLE = `
  :root { color-scheme: light dark; ${variablesOf(palettes.light)} }
  @media screen and (prefers-color-scheme: dark) { :root { ${variablesOf(palettes.dark)} } }
  * { box-sizing: border-box; }
  body { max-width: 480px; margin: 0 auto; padding: 20px; background: var(--page); color: var(--text); font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { margin: 4px 0 16px; color: var(--action); font-size: 1.25rem; font-weight: 700; }
  main { padding: 20px; border: 1px solid var(--outline); border-radius: 16px; background: var(--card); }
  h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
  h2 { margin: 28px 0 0; font-size: 1.125rem; }
  p, li { margin: 8px 0 0; color: var(--secondary); }
  ul { margin: 0; padding-left: 20px; }
  a { color: var(--action); }
  label { display: block; margin: 16px 0 6px; font-weight: 600; }
  input, select, textarea, button, .button { display: block; width: 100%; min-height: 52px; padding: 14px; border-radius: 12px; font: inherit; }
  input, select, textarea { border: 1px solid var(--fieldOutline); background: var(--card); color: inherit; }
  [aria-invalid=true] { border-color: var(--error); }
  [aria-invalid=true] + small { color: var(--error); }
  small { display: block; margin-top: 4px; color: var(--caption); }
  button, .button { margin-top: 20px; border: 0; background: var(--action); color: var(--onAction); font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  button.danger { background: var(--errorTint); color: var(--error); }
  button:active, .button:active { opacity: 0.85; }
  :focus-visible { outline: 2px solid var(--action); outline-offset: 2px; }
  [role=alert] { margin-top: 16px; padding: 12px; border-radius: 12px; background: var(--errorTint); color: var(--error); }
  body.wide { max-width: 1040px; }
  section { margin-top: 8px; overflow-x: auto; }
  table { width: 100%; border-collapse: collapse; font-size: 0.875rem; overflow-wrap: normal; }
  th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid var(--outline); text-align: left; vertical-align: top; }
  td:not(.amount) { min-width: 9em; }
  tr { break-inside: avoid; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total { font-weight: 700; }
  @media screen and (max-width: 860px) {
    thead { display: none; }
    table, tbody, tr, th, td { display: block; }
    tr { padding: 12px 0; border-bottom: 1px solid var(--outline); }
    th, td { padding: 2px 0; border: 0; overflow-wrap: anywhere; }
    td:first-child, td:last-child { font-weight: 700; }
    td small { margin: 0 0 4px; font-weight: 400; }
    .amount { display: flex; justify-content: space-between; gap: 12px; }
    .amount::before { content: attr(data-title); }
  }
  @media print { body, main { padding: 0; border: 0; background: none; } table { font-size: 8pt; } section { overflow: visible; } .screen-only { display: none; } }`;

const STYLE_ELEMENT = `<style>${STYLE}</style>`;
const POLICY = `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; img-src data:; form-action 'self'; frame-ancestors 'none'`;

export const BACK_TO_APP = '<a class="button" href="tendnest://return">Back to Tendnest</a>';

export interface WebPage {
  title: string;
  /** Markup from the `html` tag, which escapes each `${value}` and leaves each `$${markup}`. */
  body: string;
  status?: number;
  /** For tables. */
  wide?: boolean;
}

/** Answers with one of the server's own small pages, which run no script. */
export function sendPage(reply: FastifyReply, { title, body, wide, status = 200 }: WebPage): void {
  const page = html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${title} · Tendnest</title>
      $${STYLE_ELEMENT}
      <body class="${wide ? 'wide' : ''}">
        <header>Tendnest</header>
        <main>
          <h1>${title}</h1>
          $${body}
        </main>
      </body>
    </html>`;
  reply
    .status(status)
    .header('content-security-policy', POLICY)
    .type('text/html; charset=utf-8')
    .send(page);
}

interface PageField {
  name: string;
  label: string;
  hint?: string;
  value?: string;
  error?: string;
  type?: 'text' | 'password' | 'email';
  autocomplete?: string;
  numeric?: boolean;
  optional?: boolean;
  /** Makes it a list to choose from. */
  options?: { value: string; label: string }[];
  /** Makes it a box for several lines, of up to this many characters. */
  paragraphLimit?: number;
}

export function formField(field: PageField): string {
  const { name, label, hint = '', value = '', error, type = 'text', autocomplete = 'off' } = field;
  const shared = html`id="${name}" name="${name}" autocomplete="${autocomplete}"
  aria-invalid="${String(error !== undefined)}" aria-describedby="${name}-note"
  ${field.optional ? '' : 'required'}`;
  const choices = field.options?.map(
    (option) =>
      html`<option value="${option.value}" ${option.value === value ? 'selected' : ''}>
        ${option.label}
      </option>`
  );
  const paragraph =
    field.paragraphLimit &&
    html`<textarea $${shared} rows="5" maxlength="${String(field.paragraphLimit)}">
${value}</textarea>`;
  const control = choices
    ? html`<select $${shared}>
        <option value="">Choose</option>
        ${choices}
      </select>`
    : html`<input
        $${shared}
        type="${type}"
        value="${value}"
        $${field.numeric ? 'inputmode="numeric"' : ''}
        maxlength="200"
        spellcheck="false"
      />`;
  return html`<label for="${name}">${label}</label>
    $${paragraph || control}
    <small id="${name}-note">${error ?? hint}</small>`;
}
