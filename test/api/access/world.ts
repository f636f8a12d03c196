import * as cast from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import {
  availabilityRoutes,
  bookingRoutes,
  cardRoutes,
  DAY_MS,
  disputeOperatorRoutes,
  earningsRoutes,
  HOUR_MS,
  notificationRoutes,
  shifted,
  snapPosition,
} from '@tendnest/shared';

const ADDRESS = { street: '97 Hidden Wharf', town: 'Portland', lat: 43.658217, lng: -70.259431 };
const HOME = { lat: 43.671893, lng: -70.281764 };
const DEPENDANT = { name: 'Wilhelmina', kind: 'child', ageYears: 3, notes: 'Key under the gnome' };
const REFEREE = { name: 'Barnaby Quill', contact: 'quill@referee.example' };

const digitsOf = (degrees) => String(degrees).slice(0, 8);

async function freeCaregiver(stack, details) {
  const caregiver = await cast.newFreeCaregiver(stack, details);
  return caregiver;
}

/** A client and a hired caregiver who own one of everything, and the people who should not get at it. */
export async function buildWorld(stack) {
  const hence = (milliseconds) => shifted(stack.clock.now(), milliseconds).toISOString();
  const operator = await cast.newOperator(stack);
  const client = await cast.newClient(stack, {
    profile: { address: ADDRESS },
    dependants: [DEPENDANT],
  });
  const caregiver = await freeCaregiver(stack, { home: HOME });
  const applicant = await freeCaregiver(stack);
  const clientPhone = await cast.addPhone(stack, client);
  const caregiverPhone = await cast.addPhone(stack, caregiver);
  const card = await cast.addCard(client);

  const missed = await cast.bookSession(client, caregiver, { start: hence(HOUR_MS) });
  const past = await cast.bookSession(client, caregiver, { start: hence(5 * HOUR_MS) });
  await cast.completeSession(stack, caregiver, past);
  const review = await cast.reviewSession(client, past);
  await cast.openDispute(client, past);
  const coming = await cast.bookSession(client, caregiver, { start: hence(DAY_MS) });
  const unpaid = await cast.acceptApplicant(client, caregiver, { start: hence(3 * DAY_MS) });

  const filledJob = await cast.postJob(client, { start: hence(4 * DAY_MS) });
  await cast.applyTo(applicant, filledJob);
  const hired = await cast.applyTo(caregiver, filledJob);
  const booking = await client.call(bookingRoutes.accept, { params: hired });
  await client.call(bookingRoutes.authorise, { params: booking });
  const job = await cast.postJob(client, { start: hence(5 * DAY_MS) });
  await cast.applyTo(applicant, job);

  const evidence = await cast.upload(caregiver, 'evidence', cast.samplePdf());
  const { evidence: idDocument, selfie } = await cast.addIdentity(caregiver);
  const { evidence: backgroundReport } = await cast.addBackgroundReport(caregiver);
  const chatImage = await cast.upload(client, 'chat_image', cast.samplePhoto());
  const timeOff = { start: hence(9 * DAY_MS), end: hence(10 * DAY_MS), reason: 'Knee surgery' };
  await caregiver.call(availabilityRoutes.addTimeOff, { body: timeOff });

  const suspended = [await cast.newClient(stack), await freeCaregiver(stack)];
  for (const member of suspended) await cast.suspendMember(operator, member);
  const firstOf = async (member, route) => (await member.call(route)).items[0];

  return {
    owners: { client, caregiver },
    outsiders: [
      { name: 'nobody', as: stack.nobody },
      { name: 'a suspended client', as: new Visitor(stack.url, suspended[0].accessToken) },
      { name: 'a suspended caregiver', as: new Visitor(stack.url, suspended[1].accessToken) },
      { name: 'a newcomer', role: 'newcomer', as: await cast.newMember(stack) },
      { name: 'an unrelated client', role: 'client', as: await cast.newClient(stack) },
      { name: 'an unrelated caregiver', role: 'caregiver', as: await freeCaregiver(stack) },
      { name: 'an applicant not hired', role: 'caregiver', as: applicant },
      { name: 'an operator', role: 'operator', as: operator },
    ],
    operator,
    hence,
    things: {
      card,
      missed,
      past,
      review,
      coming,
      unpaid,
      filledJob,
      job,
      evidence,
      idDocument,
      selfie,
      backgroundReport,
      chatImage,
      application: await cast.applyTo(caregiver, job),
      claim: await cast.addExperience(caregiver, { referee: REFEREE, evidenceId: evidence.id }),
      message: await cast.sendMessage(client, caregiver, 'The alarm code is 4471', chatImage.id),
      quickCare: await cast.requestQuickCare(client),
      report: await cast.report(client, 'profile', caregiver.id),
      ad: await cast.newAd(operator),
      cardSetup: await client.call(cardRoutes.startSetup),
      payoutLink: await caregiver.call(earningsRoutes.setupLink),
      timeOff: (await caregiver.call(availabilityRoutes.mine)).timeOff[0],
      notification: await firstOf(client, notificationRoutes.list),
      dispute: await firstOf(operator, disputeOperatorRoutes.queue),
    },
    withheld: {
      fromEveryone: [HOME.lat, HOME.lng, cast.metresNorthOf(ADDRESS, 20).lat].map(digitsOf),
      ofClient: [client.email, clientPhone],
      ofHousehold: [
        ADDRESS.street,
        digitsOf(ADDRESS.lat),
        digitsOf(ADDRESS.lng),
        DEPENDANT.name,
        DEPENDANT.notes,
        'alarm code',
      ],
      ofCaregiver: [
        caregiver.email,
        caregiverPhone,
        timeOff.reason,
        digitsOf(snapPosition(HOME).lng),
      ],
      ofEvidence: [
        REFEREE.name,
        REFEREE.contact,
        ...[evidence, idDocument, selfie, backgroundReport].map(({ id }) => id),
      ],
    },
  };
}
