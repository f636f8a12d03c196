import * as cast from '@tendnest/dev/cast';
import { caregiverRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('a reference answers, and an operator corrects, verifies and takes back badges', async () => {
  const maya = await cast.newCaregiver(stack);
  const { link } = await cast.askReference(stack, maya, { tags: ['infants', 'twins'] });
  await cast.addIdentity(maya, { document: cast.samplePhoto() });
  const desk = await browser.openConsole(await cast.newOperator(stack), '/members');

  const helen = await desk.page.context().newPage();
  await helen.goto(link);
  await helen.getByLabel('Is this right?').selectOption('yes');
  await helen.getByLabel('A few words').fill('She was wonderful.');
  await helen.getByLabel('May we show them').selectOption('yes');
  await helen.getByLabel('Name to show').fill('Helen');
  await helen.getByRole('button').click();
  await helen.getByRole('heading', { name: 'Thank you' }).waitFor();
  await helen.close();

  await desk.tap(/^Verification/);
  await desk.text('Nanny to twins').click();
  await desk.see('Confirms the role');
  await desk.page.getByLabel('Infants').uncheck();
  await desk.page.keyboard.press('c');
  await desk.see('Is this the same person?');
  expect(await desk.control('Verify by document').isDisabled()).toBe(true);
  for (const box of await desk.page.getByRole('checkbox').all()) await box.check();
  await desk.page.keyboard.press('v');
  await desk.see('Nothing to verify');
  const profile = () => maya.call(caregiverRoutes.profile, { params: maya });
  expect(await profile()).toMatchObject({
    identity: { checkedOn: '2027-03-01' },
    claims: [
      { tags: ['twins'], referenceWords: { text: 'She was wonderful.', signedAs: 'Helen' } },
    ],
  });

  await desk.page.goto(`${stack.url}/console/members?id=${maya.id}`);
  await desk.tap('Correct or take back');
  await desk.text('Identity').click();
  await desk.page.keyboard.press('t');
  await desk.fill('Reason', 'This ID was reported stolen.');
  await desk.page.keyboard.press('Control+Enter');
  await desk.see('Taken back. The caregiver has been told.');
  expect((await profile()).identity).toBeNull();
});
