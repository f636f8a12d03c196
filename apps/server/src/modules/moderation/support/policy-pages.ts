import {
  CLOSED_SUPPORT_REQUEST_DAYS,
  closureRoutes,
  contentRuleNames,
  CONVERSATION_REACH,
  LATE_REASON_DAYS,
  FREE_CANCELLATION_MS,
  HOUR_MS,
  LATE_CANCELLATION_PERCENT,
  PLATFORM_FEE_PERCENT,
  supportRoutes,
} from '@tendnest/shared';
import html from 'html-template-tag';
import type { WebPage } from '#platform';

function policyPage(title: string, sections: Record<string, string[]>): WebPage {
  const parts = Object.entries(sections).map(
    ([heading, points]) =>
      html`<h2>${heading}</h2>
        <ul>
          ${points.map((point) => html`<li>${point}</li>`)}
        </ul>`
  );
  return {
    title,
    body: html`${parts}
      <h2>Questions, or leaving</h2>
      <p>
        You can <a href="$${supportRoutes.page.path}">contact support</a> or
        <a href="$${closureRoutes.page.path}">delete your account</a>.
      </p>`,
  };
}

export const PRIVACY_PAGE = policyPage('Privacy policy', {
  'What we store': [
    'Your name, email and mobile number, and your password in a form that cannot be read back.',
    'For a family: your address and former streets, who needs care, care notes, emergency contacts and your jobs.',
    'For a caregiver: your profile, photos, video, home area, availability, references and the documents that you send for checking.',
    'Bookings, visit reports, messages, reviews, reports, disputes and what you write to support.',
    "Our team's notes about you, which only it sees, its messages to you, and a log of what it has done.",
    "A caregiver's position at check-in and check-out. The app never reads a position in the background.",
    'Payments and payouts. Our payment provider holds card and bank numbers; we keep their last digits.',
  ],
  'Who sees it': [
    "Families see a caregiver's profile and reviews. Caregivers see a family's jobs and its record with other caregivers.",
    "A family's address, care notes and emergency contacts go only to the caregiver of a confirmed booking.",
    'No other member sees your email or mobile number, or where a caregiver lives.',
    'Our team sees what it needs for checks, reports, disputes and support. What it does is logged.',
    `Our team can read part of a chat only while one of its two people has an open dispute with the other, or an open report of them, their message or their session. It sees up to ${CONVERSATION_REACH} messages before and after the one nearest to the matter, with their photos. Each reading is logged.`,
    'Companies that host the service, or carry its payments, mail, texts, maps and crash reports, get what that job needs. Advertisers get nothing from us.',
  ],
  'How long we keep it': [
    'An ID, selfie or background report: until we have decided on it, or 14 days after we ask for a better copy.',
    'Notifications: 180 days.',
    `Messages to support: ${CLOSED_SUPPORT_REQUEST_DAYS} days after we close them, and as long for ours to you.`,
    'Everything else: until you delete your account.',
  ],
  'When you delete your account': [
    'Your name, contact details, profile, address, messages and files are erased at once.',
    'Cards, bank details and reported content go within a day of your last open payment, dispute or report closing. The payment provider may keep bank details for years.',
    'The times and amounts of sessions stay in our books, with where any money that we settled by hand went. Your reviews stay, signed “Former member”, and you can have their words erased.',
    `Our team's notes, messages and reasons for its decisions are erased at once, and the reason for a later decision after ${LATE_REASON_DAYS} days. Its log of what it did stays, without your name.`,
    'Backups made earlier keep your data until they are discarded.',
  ],
});

export const TERMS_PAGE = policyPage('Terms of use', {
  'Who can use Tendnest': [
    'You must be 18 or over, and tell the truth about yourself.',
    'A badge says what we checked and when, and no more. Whom you book or work for is your decision.',
  ],
  'Paying and cancelling': [
    'A family sees each price before agreeing to it. The amount is held on the card, and charged after the session.',
    `Tendnest keeps ${PLATFORM_FEE_PERCENT}% of what is paid for a caregiver's time.`,
    `A family cancels for free until ${FREE_CANCELLATION_MS / HOUR_MS} hours before a session, and later pays ${LATE_CANCELLATION_PERCENT}%. If the caregiver cancels, the family pays nothing.`,
  ],
  'Content that we do not tolerate': Object.values(contentRuleNames),
  'Keeping to these rules': [
    'You can report content and block people in the app. Public text is also screened automatically.',
    'We remove content that breaks these rules, and may suspend its author.',
  ],
});
