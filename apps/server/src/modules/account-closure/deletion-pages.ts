import { serviceRoutes, supportRoutes, type ClosurePreview } from '@tendnest/shared';
import html from 'html-template-tag';
import type { User } from '#modules/accounts';
import { formField, type Refusal, type WebPage } from '#platform';

const TITLE = 'Delete your account';
const PASSWORD = { type: 'password', autocomplete: 'current-password' } as const;

/** What the last form sent. */
export type Answers = Partial<Record<string, string>>;

function form(carried: Record<string, string>, fields: string[], button: string): string {
  const hidden = Object.entries(carried).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`
  );
  const look = carried.step === 'delete' ? 'danger' : '';
  return html`<form method="post">
    ${hidden}${fields}<button class="${look}">${button}</button>
  </form>`;
}

export function withRefusal(page: WebPage, { status, message }: Refusal): WebPage {
  return {
    ...page,
    status,
    body: html`<p role="alert">${message}</p>
      $${page.body}`,
  };
}

export function signInPage(offersSms: boolean, { email, phone }: Answers = {}): WebPage {
  const byPassword = form(
    { step: 'password' },
    [
      formField({
        name: 'email',
        label: 'Email',
        type: 'email',
        autocomplete: 'email',
        value: email,
      }),
      formField({ name: 'password', label: 'Password', ...PASSWORD }),
    ],
    'Continue'
  );
  const byPhone = form(
    { step: 'phone' },
    [formField({ name: 'phone', label: 'Mobile number', autocomplete: 'tel', value: phone })],
    'Text me a code'
  );
  return {
    title: TITLE,
    body: html`<p>
        Sign in first. You'll see what deleting cancels and costs before anything changes.
      </p>
      $${byPassword}
      $${
        offersSms
          ? html`<h2>Or use your mobile number</h2>
              $${byPhone}`
          : ''
      }
      <h2>Good to know</h2>
      <p>
        Read <a href="$${serviceRoutes.privacy.path}">what is erased and what stays</a>. If you
        can't sign in, <a href="$${supportRoutes.page.path}">contact support</a>.
      </p>`,
  };
}

export function codePage(phone: string): WebPage {
  const field = formField({
    name: 'code',
    label: 'Code',
    numeric: true,
    autocomplete: 'one-time-code',
  });
  return {
    title: TITLE,
    body: html`<p>We sent a code to ${phone}.</p>
      $${form({ step: 'code', phone }, [field], 'Continue')}
      <p><a href="">Start again</a></p>`,
  };
}

export function confirmationPage(
  { displayName, role, passwordHash }: User,
  token: string,
  { cost, owedByMember, owedToMember, needsPayoutAccount }: ClosurePreview,
  amountText: (cents: number) => string
): WebPage {
  const effects = [
    'Your profile, messages and files are erased, and any future sessions are cancelled.',
    cost > 0 && `Cancelling them now costs ${amountText(cost)}.`,
    owedByMember > 0 && `You still owe ${amountText(owedByMember)}, which we will collect.`,
    owedToMember > 0 && `We still owe you ${amountText(owedToMember)}.`,
    needsPayoutAccount && 'Set up payouts in the app first, or we have nowhere to send it.',
  ].flatMap((effect) => (effect ? html`<li>${effect}</li>` : []));
  const reviews = formField({
    name: 'reviews',
    label: 'Reviews that you wrote',
    value: 'keep',
    hint: 'Their stars stay either way.',
    options: [
      { value: 'keep', label: 'Keep them, without my name' },
      { value: 'erase', label: 'Erase their words too' },
    ],
  });
  const password = formField({ name: 'password', label: 'Your password, to confirm', ...PASSWORD });
  const fields = [role === 'client' ? reviews : '', passwordHash ? password : ''];
  return {
    title: TITLE,
    body: html`<p>This deletes the account of ${displayName}. It can't be undone.</p>
      <ul>
        ${effects}
      </ul>
      $${form({ step: 'delete', token, agreedCents: String(cost) }, fields, 'Delete my account')}`,
  };
}

export const DELETED_PAGE: WebPage = {
  title: 'Your account is deleted',
  body: '<p>You can close this page, and remove the app from your phone.</p>',
};
