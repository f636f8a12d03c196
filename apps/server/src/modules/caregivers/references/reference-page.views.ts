import {
  careTypeNames,
  claimLabelsText,
  claimPeriodText,
  firstNameOf,
  REFERENCE_WORDS_LIMIT,
} from '@tendnest/shared';
import html from 'html-template-tag';
import { formField, type WebPage } from '#platform';
import type { Question } from './references.service';

export const LINK_SPENT: WebPage = {
  title: 'This link has been used or has expired',
  status: 404,
  body: html`<p>
    If you have answered, we have your answer. If not, look for a newer email from us, or ask the
    person who gave your name to send a new link.
  </p>`,
};

export const THANKS: WebPage = {
  title: 'Thank you',
  body: html`<p>Our team will read your answer. You can close this page.</p>`,
};

export function questionPage(
  { claim, caregiver }: Question,
  typed: Record<string, string> = {},
  errors: { path: PropertyKey[]; message: string }[] = []
): WebPage {
  const name = firstNameOf(caregiver);
  const field = (id: string): { name: string; value?: string; error?: string } => ({
    name: id,
    value: typed[id],
    error: errors.find(({ path }) => path[0] === id)?.message,
  });
  const facts = [claim.careType && careTypeNames[claim.careType], claimLabelsText(claim)];
  const isRefused = errors.length > 0;
  return {
    title: `A reference for ${caregiver.displayName}`,
    status: isRefused ? 400 : 200,
    body: html`<p>${name} lists this role on Tendnest, and says that you can confirm it.</p>
      $${isRefused ? '<p role="alert">Nothing is sent yet. Check what is marked below.</p>' : ''}
      <h2>${claim.title}</h2>
      <p>${claimPeriodText(claim)}<br />${facts.filter(Boolean).join(' · ')}</p>
      <form method="post">
        $${formField({
          ...field('confirms'),
          label: 'Is this right?',
          hint: `Our team reads your answer. We don't show it to ${name}.`,
          options: [
            { value: 'yes', label: 'Yes, that is right' },
            { value: 'no', label: "No, or I don't know them" },
          ],
        })}
        $${formField({
          ...field('text'),
          label: 'A few words (optional)',
          hint: `What was ${name} like, or what is wrong above? Up to ${REFERENCE_WORDS_LIMIT} characters. Leave out the names of those cared for.`,
          optional: true,
          paragraphLimit: REFERENCE_WORDS_LIMIT,
        })}
        $${formField({
          ...field('mayShow'),
          label: `May we show them on ${name}'s profile?`,
          optional: true,
          options: [
            { value: 'yes', label: 'Yes, families may read them' },
            { value: 'no', label: 'No, keep them to your team' },
          ],
        })}
        $${formField({
          ...field('signedAs'),
          label: 'Name to show with them',
          hint: 'A first name is enough. Families never see your email.',
          autocomplete: 'given-name',
          optional: true,
        })}
        <button>Send my answer</button>
      </form>`,
  };
}
