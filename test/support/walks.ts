// Steps that people take on the screens, for journeys that start from an empty database.
import { samplePdf, samplePhoto, sampleVideo } from '@tendnest/dev/samples';
import { TEST_ROUTING_NUMBER } from '@tendnest/dev/sandbox';
import sql from 'sql-template-tag';
import { providerBooks } from './bookings';

const PASSWORD = 'a long walk home';
const FRONT_DOOR = { lat: 43.662, lng: -70.26, accuracy: 10 };

async function join(browser, { name, email }, role) {
  const phone = await browser.openPhone(undefined, { device: { position: FRONT_DOOR } });
  await phone.tap('Create an account');
  await phone.fill('Full name', name);
  await phone.fill('Email', email);
  await phone.fill('Password', PASSWORD);
  await phone.tap('Create account');
  await phone.tap(role);
  await phone.tap('Continue');
  return phone;
}

export async function joinAsParent(browser, person, careType) {
  const phone = await join(browser, person, /^Client/);
  await phone.tap(careType);
  await phone.tap(/^Add someone/);
  await phone.fill('Name', 'Juniper');
  await phone.fill('Age (optional)', '4');
  await phone.fill('Notes (optional)', 'Allergic to peanuts.');
  await phone.tap('Add to my family');
  await phone.see('Child (age 4)');
  await phone.tap('Home address');
  await phone.tap('Use my current location');
  await phone.fill('Street and number', '14 Alder Lane');
  await phone.tap('Use this address');
  await phone.tap('Save and continue');
  await phone.tap('Not now');
  await phone.see('Post your first job');
  return phone;
}

/** A nanny and babysitter at 20.00 an hour, free from morning to evening on weekdays. */
export async function joinAsCaregiver(browser, person, files = {}) {
  const {
    photos = [{ name: 'me.png', mimeType: 'image/png', buffer: samplePhoto() }],
    video = {
      name: 'hello.mp4',
      mimeType: 'video/mp4',
      buffer: await sampleVideo(),
    },
  } = files;
  const certificate = { name: 'first-aid.pdf', mimeType: 'application/pdf', buffer: samplePdf() };
  const phone = await join(browser, person, /^Caregiver/);
  await phone.tap('Start');
  await phone.fill('Headline', 'Former preschool teacher');
  await phone.fill('Bio', 'I plan each day around something outdoors and a quiet hour with books.');
  await phone.tap('Save and continue');

  await phone.tap('Nanny');
  await phone.tap('Babysitting');
  await phone.fill('Hourly rate', '20');
  await phone.fill('Years of experience', '6');

  await phone.tap('Save and continue');

  await phone.tap('Where you live');
  await phone.tap('Use my current location');
  await phone.seeNo('Use my current location');
  await phone.tap('Save and continue');

  await phone.chooseFiles(photos, () => phone.tap('Choose photos'));
  await phone.control(photos.length > 1 ? `Photo ${photos.length}` : 'Cover photo').waitFor();
  await phone.tap('Continue');
  await phone.chooseFiles(video, () => phone.tap('Choose a video'));
  await phone.see('Remove video');
  await phone.tap('Continue');

  await phone.see('No experience added yet');
  await phone.tap('Skip for now');
  await phone.tap('Add a certification');
  await phone.tap('First aid');
  await phone.fill('Certification', 'Paediatric first aid');
  await phone.chooseFiles(certificate, () => phone.tap('Choose a file'));
  await phone.see('PDF attached');
  await phone.tap('Submit for verification');
  await phone.see('Pending verification');
  await phone.tap(/^(Continue|Finish)/);

  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    for (const part of ['morning', 'afternoon', 'evening']) await phone.tap(`${day} ${part}`);
  }
  await phone.tap('Save my week');
  await phone.see('Your week is saved');
  await phone.tap('Not now');
  return phone;
}

export async function pickMoment(phone, field, moment) {
  await phone.tap(field);
  await phone.pick(moment);
  await phone.tap('Done');
}

/** What the payment provider holds or has taken from the member with this email. */
export async function booksOf(stack, { email }) {
  return providerBooks(
    stack,
    await stack.database.one(sql`SELECT id FROM users WHERE email = ${email}`)
  );
}

export async function addFirstCard(phone) {
  const provider = await phone.followLink(() => phone.tap('Add a card first'));
  await provider.tap('Save card');
  await provider.returnToApp();
}

const HOLDER = {
  'Legal first name': 'Maya',
  'Legal last name': 'Okafor',
  Email: 'maya@example.com',
  'Home address': '12 Alder Street',
  'Town or city': 'Portland',
  'State or province': 'or',
  'ZIP or postal code': '97205',
};

/** Mistypes the routing number first, to show that the rest of the form is kept. */
export async function enterAccount(stack, phone, button, accountNumber) {
  const tab = await phone.followLink(() => phone.tap(button));
  for (const [label, text] of Object.entries(HOLDER)) await tab.fill(label, text);
  await tab.fill('Routing number', '11000000');
  await tab.fill('Account number', accountNumber);
  await tab.tap('Save bank account');
  await tab.see('Check the routing number');
  await tab.fill('Routing number', TEST_ROUTING_NUMBER);
  await tab.tap('Save bank account');
  await tab.see('Payouts are set up');
  await stack.settle();
  await tab.returnToApp();
}
