import { samplePhoto, sampleVideo } from '@tendnest/dev/samples';
import { TEST_BANK_ACCOUNTS } from '@tendnest/dev/sandbox';
import { DAY_MS } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';
import {
  addFirstCard,
  booksOf,
  enterAccount,
  joinAsCaregiver,
  joinAsParent,
} from '../support/walks';

const MAYA = { name: 'Maya Okafor', email: 'maya@example.com' };
const DANA = { name: 'Dana Whitlock', email: 'dana@example.com' };

const stack = await stackForFile();
const browser = await browserForFile(stack);

const received = () =>
  stack.sandbox.books.payouts
    .all()
    .filter(({ arrived }) => arrived)
    .map(({ amount, recipient }) => `${amount} to ${recipient.last4}`);

test('two new members find each other, book, pay and review, and again after a change of bank', async () => {
  const sitter = await joinAsCaregiver(browser, MAYA, {
    photos: [400, 200].map((height) => ({
      name: `${height}.png`,
      mimeType: 'image/png',
      buffer: samplePhoto({ width: 300, height }),
    })),
    video: {
      name: 'hello.mov',
      mimeType: 'video/quicktime',
      buffer: await sampleVideo({ seconds: 20, container: 'mov' }),
    },
  });
  const parent = await joinAsParent(browser, DANA, 'Babysitting');
  await stack.settle();

  await parent.tap('Browse');
  await parent.tap(/^Maya Okafor New/);
  const photo = parent
    .control(/^Enlarge photo 1/)
    .locator('img')
    .last();
  await expect
    .poll(() => photo.evaluate((image) => [image.naturalWidth, image.naturalHeight]), {
      timeout: 20_000,
    })
    .toEqual([300, 400]);
  await parent.see('Paediatric first aid');
  await parent.tap('Watch intro');
  await parent.page.waitForFunction("document.querySelector('video[controls]')?.currentTime > 0.2");

  await parent.tap('Invite');
  await parent.tap('Tue, Mar 2');
  await parent.tap('Post and invite');
  await parent.see('Invited · no answer yet');

  await sitter.tap(/Babysitter needed/);
  await sitter.see('Dana Whitlock invited you');
  await sitter.seeNo('14 Alder Lane');
  await sitter.tap('Accept');
  await sitter.fill('Note to the family', 'Tuesday suits me.');
  await sitter.tap('Send my answer');

  await parent.see('Tuesday suits me.');
  await parent.tap('Accept Maya Okafor');
  await addFirstCard(parent);
  await parent.tap('Hold $60.00 and confirm');
  await parent.tap('View session');
  await parent.see('Authorised');
  expect(await booksOf(stack, DANA)).toEqual([['requires_capture', 6000]]);

  await stack.travelTo('2027-03-02T23:00:00Z');
  await sitter.tap('See schedule');
  await sitter.tap(/Dana Whitlock/);
  await sitter.see('Allergic to peanuts.');
  await sitter.tap('Check in');
  await parent.see(/Checked in at 6:00\sPM/);
  await stack.travelTo('2027-03-03T02:00:00Z');
  await sitter.tap('Check out');
  await parent.see(/Checked out at 9:00\sPM/);
  await sitter.see('$54.00');
  expect(await booksOf(stack, DANA)).toEqual([['succeeded', 6000]]);

  await parent.tap('4 stars, Good');
  await parent.fill(/Your review/, 'Asleep by eight, and the kitchen was tidy.');
  await parent.tap('Post review');
  await parent.tap('Done');
  await parent.tap('View profile');
  await parent.control('Rated 4.0, 1 review').waitFor();
  await parent.see('Asleep by eight, and the kitchen was tidy.');

  await sitter.go('Earnings');
  await enterAccount(stack, sitter, 'Set up payouts', TEST_BANK_ACCOUNTS.works);
  await stack.advance(2 * DAY_MS);
  await sitter.control(/Mar 2 \$54.00 Paid/).waitFor();
  expect(received()).toEqual(['5400 to 6789']);
  await enterAccount(stack, sitter, 'Change bank account', TEST_BANK_ACCOUNTS.alsoWorks);
  await sitter.see('Account ending 4321');

  await parent.go('Home');
  await parent.tap(/Rebook/);
  await parent.tap('Fri, Mar 5');
  await parent.tap('Request and hold $60.00');
  await parent.see('$60.00 is held on your card');
  await sitter.tap(/^Jobs/);
  await sitter.tap(/^Dana wants to book you/);
  await sitter.tap('Accept');
  await sitter.tap('View session');
  await stack.travelTo('2027-03-05T23:00:00Z');
  await sitter.tap('Check in');
  await sitter.see(/Checked in at 6:00\sPM/);
  await stack.travelTo('2027-03-06T02:00:00Z');
  await sitter.tap('Check out');
  await sitter.see(/Checked out at 9:00\sPM/);
  await stack.settle();
  await stack.advance(2 * DAY_MS);
  await sitter.go('Earnings');
  await sitter.control(/Mar 5 \$54.00 Paid/).waitFor();
  expect(received()).toEqual(['5400 to 6789', '5400 to 4321']);
});
