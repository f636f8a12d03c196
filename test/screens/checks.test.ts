import * as cast from '@tendnest/dev/cast';
import { caregiverRoutes, DAY_MS } from '@tendnest/shared';
import { fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';

const claimsOf = async (caregiver) => (await caregiver.call(caregiverRoutes.mine)).claims;
const photo = { name: 'me.png', type: 'image/png', bytes: cast.samplePhoto() };
const pdf = { name: 'scan.pdf', type: 'application/pdf', bytes: cast.samplePdf() };

test('an identity is sent, scanned again when asked, and verified', async () => {
  const [maya, operator] = [await cast.newCaregiver(stack), await cast.newOperator(stack)];
  await launchApp(maya, { screen: 'MyCheck', params: { check: 'identity' } });
  await tap('Verify your identity');
  phone.willChoose(pdf);
  await tap('Choose a file');
  await see('PDF attached');
  await tap('Submit for verification');
  await see('Add a selfie');
  phone.willChoose(photo);
  await tap('Take a selfie');
  await see('Photo attached');
  await tap('Submit for verification');
  await see('Pending verification');

  await cast.requestScan(operator, (await claimsOf(maya))[0], 'Glare hides the date of birth.');
  await tap('Send a new scan');
  await see('Glare hides the date of birth.');
  await tap('Remove the file');
  phone.willChoose({ ...pdf, name: 'sharper.pdf' });
  await tap('Choose a file');
  await see('PDF attached');
  await tap('Submit for verification');
  await see('Pending verification');
  await cast.verifyClaim(operator, (await claimsOf(maya))[0]);
  await see(/^Checked on/);
});

test("a role's tags follow its type of care, and its reference can be reminded", async () => {
  const maya = await cast.newCaregiver(stack);
  await cast.askReference(stack, maya, { tags: ['infants'] });
  await stack.advance(3 * DAY_MS);
  await launchApp(maya, { screen: 'ProfileStep', params: { step: 'experience' } });
  await tap('Send the link again');
  await see("We've emailed your reference.");
  await seeNo('Send the link again');

  await tap('Edit Nanny to twins');
  await fill('Your role', 'Dog walker');
  await tap('Pet sitting');
  await tap('Dogs');
  await tap('Submit for verification');
  await see('Sent for verification.');
  expect(await claimsOf(maya)).toMatchObject([{ careType: 'pet', tags: ['dogs'] }]);
});
