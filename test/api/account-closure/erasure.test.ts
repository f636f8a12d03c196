import * as cast from '@tendnest/dev/cast';
import {
  availabilityRoutes,
  caregiverRoutes,
  DAY_MS,
  disputeOperatorRoutes,
  disputeRoutes,
  favouriteRoutes,
  HOUR_MS,
  memberOperatorRoutes,
  meRoutes,
  operatorRoutes,
  reportRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { afterEach, describe, expect, test } from 'vitest';
import { about, hoursAhead } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { filesOn } from '../../support/stored-files';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();
const operator = await cast.newOperator(stack);

afterEach(() => void (stack.inbox.down = false));

const inHours = (hours) => hoursAhead(stack, hours).toISOString();
const query = (text) => stack.database.manager.query(text);
const ledger = () => query('SELECT * FROM ledger_lines');

async function sendPicture(sender, recipient, text) {
  const { id } = await cast.upload(sender, 'chat_image', cast.samplePhoto());
  return cast.sendMessage(sender, recipient, text, id);
}

async function addContactDetails(member, phone, nextEmail) {
  await cast.confirmEmail(stack, member);
  await cast.addPhone(stack, member, phone);
  await member.call(meRoutes.changeEmail, {
    body: { email: nextEmail, currentPassword: member.password },
  });
}

async function sayAllOf(visit, caregiver, note) {
  await cast.sendVisitReport(caregiver, visit, { note, photos: [cast.samplePhoto()] });
  await cast.answerAboutFamily(caregiver, visit);
}

async function correspond(member, words) {
  await cast.keepNote(operator, member, words);
  await cast.replyToSupport(member, await cast.writeToMember(operator, member, words), words);
}

function decideForCaregiver({ id }) {
  return operator.call(disputeOperatorRoutes.decide, {
    params: { id },
    body: { outcome: 'caregiver', note: 'The check times bear this out.' },
  });
}

/** Deletes the member, having checked that the scan sees every one of the traces beforehand. */
async function expectErasedAtOnce(member, traces, lastMail = []) {
  const before = await tablesHolding(stack, traces);
  expect(traces.filter((trace) => !before.some((found) => found.endsWith(trace)))).toEqual([]);
  const linesBefore = await ledger();
  await cast.deleteAccount(member);
  await stack.settle();
  expect(await ledger()).toEqual(expect.arrayContaining(linesBefore));
  expect((await tablesHolding(stack, [member.id])).join()).not.toMatch(/family_|visit_reports/);
  const keptForOpenMatters = /^(disputes|reports):/;
  // Mail is down, so the receipt for a late fee is still waiting with its address.
  const waiting = await query(
    `SELECT subject FROM outgoing_messages WHERE recipient = '${member.email}'`
  );
  expect(waiting.map(({ subject }) => subject)).toEqual(lastMail);
  expect(
    (await tablesHolding(stack, traces)).filter((found) => !keptForOpenMatters.test(found))
  ).toEqual(lastMail.map(() => `outgoing_messages: ${member.email.replace(/@.*/, '@')}`));
  stack.inbox.down = false;
}

async function expectNothingLeft(traces, files) {
  await stack.advance(4 * DAY_MS);
  expect(await tablesHolding(stack, traces)).toEqual([]);
  expect(await filesOn(stack)).toEqual(files);
  expect(await query('SELECT FROM pending_purges')).toEqual([]);
  expect((await ledger()).reduce((sum, { amount }) => sum + amount, 0)).toBe(0);
}

test('a deleted client leaves nothing personal in any table or file, and ratings stand', async () => {
  const caregiver = await cast.newFreeCaregiver(stack);
  const files = await filesOn(stack);

  const client = await cast.newClient(stack, {
    displayName: 'Ottoline Quennell',
    email: 'oq-home@example.com',
    profile: {
      address: { street: '7 Thistledown Row', town: 'Portland', lat: 43.661937, lng: -70.251473 },
    },
    dependants: [
      {
        name: 'Zephyrine',
        kind: 'child',
        ageYears: 3,
        notes: 'Carries an epipen.',
        allergies: 'Pistachios',
        medicines: 'Salbutamol',
      },
    ],
  });
  const words = 'Ottoline Quennell here, about Zephyrine at 3 Larkspur Wynd';
  const address = { ...client.address, street: '3 Larkspur Wynd' };
  const job = { title: 'Evenings with Zephyrine', description: words, address };
  await addContactDetails(client, '+12075550163', 'oq-work@example.com');
  await client.call(favouriteRoutes.set, {
    params: { id: caregiver.id },
    body: { favourite: true },
  });
  await cast.addEmergencyContact(client, { name: 'Philippa', phone: '555-0177' });
  const attend = () => cast.attendedSession(stack, client, caregiver, job);
  await sayAllOf(await attend(), caregiver, 'Zephyrine slept well.');
  const review = await cast.reviewSession(client, await attend(), {
    stars: 4,
    text: words,
    privateNote: words,
    wordToOperators: words,
  });
  const [privateWord] = (
    await operator.call(reportRoutes.queue, { query: { authorId: caregiver.id } })
  ).items;
  await cast.replyToReview(caregiver, review, 'Thank you, Ottoline!');
  const dispute = await cast.openDispute(
    client,
    await cast.attendedSession(stack, client, caregiver, job),
    {
      account: words,
    }
  );
  const reported = await cast.report(
    caregiver,
    'message',
    (await sendPicture(client, caregiver, words)).id
  );
  const filed = await cast.report(client, 'reply', review.id, { details: words });
  await cast.upload(client, 'chat_image', cast.samplePhoto());

  stack.inbox.down = true;
  await correspond(client, words);
  await cast.invite(
    client,
    await cast.postJob(client, { start: inHours(70), ...job }),
    caregiver,
    words
  );
  await cast.cancelSession(
    client,
    await cast.bookSession(client, caregiver, { start: inHours(40), ...job })
  );
  await cast.bookSession(client, caregiver, {
    start: inHours(10),
    recurrence: { weekdays: [0, 1, 2, 3, 4, 5, 6] },
    ...job,
  });
  await cast.requestQuickCare(client, { description: words });

  const traces = [
    'Ottoline',
    'Quennell',
    'oq-home@',
    'oq-work@',
    '2075550163',
    'Thistledown',
    'Larkspur',
    '43.661937',
    '70.251473',
    'Zephyrine',
    'epipen',
    'Pistachios',
    'Salbutamol',
    'Philippa',
    '555-0177',
  ];
  await expectErasedAtOnce(client, traces, [expect.stringContaining('Your receipt')]);
  expect(await query('SELECT FROM cards')).toHaveLength(1);

  await decideForCaregiver(dispute);
  await operator.call(reportRoutes.dismiss, { params: privateWord, body: { reason: 'Noted.' } });
  for (const report of [reported, filed]) await cast.removeReported(operator, report);
  await expectNothingLeft(traces, files);
  expect(await query('SELECT FROM cards')).toEqual([]);
  const reader = await cast.newClient(stack);
  expect(
    await reader.call(caregiverRoutes.profile, { params: { id: caregiver.id } })
  ).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('a deleted caregiver leaves nothing personal in any table or file', async () => {
  const client = await cast.newClient(stack);
  const files = await filesOn(stack);

  const words = 'Ysolde Brackenridge at your service';
  const caregiver = await cast.newFreeCaregiver(stack, {
    displayName: 'Ysolde Brackenridge',
    email: 'yb-home@example.com',
    headline: words,
    bio: `${words}. `.repeat(4),
    home: { town: 'Knightville', lat: 43.64, lng: -70.25 },
    photos: [cast.samplePhoto(), cast.samplePhoto()],
    video: await cast.sampleVideo({ seconds: 1 }),
  });
  await addContactDetails(caregiver, '+12075550188', 'yb-work@example.com');
  const referee = { name: 'Perpetua Vane', contact: 'p.vane@example.com' };
  await cast.verifyByReference(stack, operator, caregiver, {
    title: 'Brackenridge Daycare',
    referee,
    words: 'Unflappable.',
  });
  await cast.addBackgroundReport(caregiver, { issuer: 'Dirigo Vetting' });
  // The approved cover is then kept for operators alone.
  await cast.verifyIdentity(operator, caregiver);
  const { photos } = await caregiver.call(caregiverRoutes.mine);
  await caregiver.call(caregiverRoutes.change, { body: { photoIds: [photos[1].id] } });
  await cast.rejectClaim(
    operator,
    await cast.addCertification(caregiver, { title: 'Ysolde’s first aid' })
  );
  await caregiver.call(availabilityRoutes.addTimeOff, {
    body: { start: inHours(300), end: inHours(320), reason: 'Appendectomy' },
  });
  await cast.setUpPayouts(caregiver);
  await cast.replyToReview(
    caregiver,
    await cast.reviewSession(client, await cast.attendedSession(stack, client, caregiver)),
    words
  );
  await sayAllOf(await cast.attendedSession(stack, client, caregiver), caregiver, words);
  const disputed = await cast.attendedSession(stack, client, caregiver);
  const dispute = await cast.openDispute(client, disputed);
  await cast.answerDispute(caregiver, disputed, words);
  const reports = [
    await cast.report(client, 'profile', caregiver.id),
    await cast.report(client, 'message', (await sendPicture(caregiver, client, words)).id),
  ];

  stack.inbox.down = true;
  await correspond(caregiver, words);
  await cast.addExperience(caregiver, { referee: { ...referee, contact: 'unmailed@example.com' } });
  await cast.applyTo(caregiver, await cast.postJob(client, { start: inHours(70) }), words);
  await cast.cancelSession(
    client,
    await cast.bookSession(client, caregiver, { start: inHours(40) })
  );
  await cast.cancelSession(
    caregiver,
    await cast.bookSession(client, caregiver, { start: inHours(30) })
  );
  await cast.acceptQuickCare(caregiver, await cast.requestQuickCare(client));

  const traces = [
    'Ysolde',
    'Brackenridge',
    'yb-home@',
    'yb-work@',
    '2075550188',
    'Knightville',
    'Perpetua',
    'p.vane@',
    'Unflappable',
    'unmailed@',
    'Dirigo',
    'Appendectomy',
  ];
  await expectErasedAtOnce(caregiver, traces);

  await decideForCaregiver(dispute);
  for (const report of reports) await cast.removeReported(operator, report);
  await expectNothingLeft(traces, files);
  expect(await query('SELECT FROM payout_accounts')).toEqual([]);
});

test('an ID and a selfie that still wait for a decision go with the account', async () => {
  const files = await filesOn(stack);
  const caregiver = await cast.newCaregiver(stack);
  await cast.addIdentity(caregiver);
  await cast.deleteAccount(caregiver);
  await stack.settle();
  expect(await filesOn(stack)).toEqual(files);
});

test('what is saved during the deletion itself is erased within the hour', async () => {
  const client = await cast.newClient(stack);
  const [child] = await query(
    `SELECT row_to_json(d) AS saved FROM dependants d WHERE client_id = '${client.id}'`
  );
  await cast.deleteAccount(client);
  await stack.database.manager.query(
    'INSERT INTO dependants SELECT * FROM json_populate_record(NULL::dependants, $1)',
    [child.saved]
  );
  await stack.advance(HOUR_MS);
  expect(await tablesHolding(stack, [child.saved.id])).toEqual([]);
});

describe("an operator's reasons", () => {
  const ERASED = "The reason was erased with a member's account.";
  const holders = async (trace) =>
    (await tablesHolding(stack, [trace])).map((found) => found.split(':')[0]).sort();
  const EVERYWHERE = ['audit_entries', 'disputes', 'incidents', 'notifications', 'reports'];

  /** A pair with one of each matter that an operator gives a reason for. */
  async function openMatters() {
    const [client, caregiver] = [await cast.newClient(stack), await cast.newFreeCaregiver(stack)];
    const session = await cast.attendedSession(stack, client, caregiver);
    const review = await cast.reviewSession(client, session);
    await cast.replyToReview(caregiver, review, 'You were late yourselves.');
    const filed = await cast.report(await cast.newClient(stack), 'reply', review.id);
    const dispute = await cast.openDispute(client, session);
    const dropped = await cast.bookSession(client, caregiver, { start: inHours(10) });
    await cast.cancelSession(caregiver, dropped);
    async function decideAll(reason) {
      const decision = { outcome: 'caregiver', note: reason };
      await operator.call(disputeOperatorRoutes.decide, about(dispute, decision));
      await operator.call(sessionRoutes.refund, about(session, { amount: '10.00', reason }));
      await operator.call(reportRoutes.remove, about(filed, { rule: 'private', reason }));
      await operator.call(memberOperatorRoutes.excuse, about(dropped, { reason }));
    }
    return { client, caregiver, session, filed, decideAll };
  }

  test.each(['client', 'caregiver'])('go whole when the %s leaves', async (side) => {
    const matters = await openMatters();
    await matters.decideAll('Née Featherstonehaugh: she has lupus.\nAsk Featherstonehaugh senior.');
    expect(await holders('Featherstonehaugh')).toEqual(EVERYWHERE);
    await cast.deleteAccount(matters[side]);
    expect(await holders('Featherstonehaugh')).toEqual([]);
    const query = { subjectId: matters.session.id };
    expect((await operator.call(operatorRoutes.auditLog, { query })).items).toMatchObject([
      { action: 'session.refund', summary: `Refunded $10.00. ${ERASED}` },
    ]);
    const history = { query: { subjectId: matters.client.id } };
    const { items } = await operator.call(operatorRoutes.auditLog, history);
    expect(items.find(({ action }) => action === 'dispute.decide').summary).toMatch(/pays \$\d/);
    expect(await operator.call(reportRoutes.read, about(matters.filed))).toMatchObject({
      status: 'removed',
      decision: `Shares private details. ${ERASED}`,
    });
  });

  test('last 30 days if typed after a member left, and stay where nobody has', async () => {
    const [left, stayed] = [await openMatters(), await openMatters()];
    await cast.deleteAccount(left.client);
    await left.decideAll('Mrs Cholmondeley was in hospital.');
    await stayed.decideAll('Mrs Marjoribanks was in hospital.');
    const readByCaregiver = async () =>
      (await left.caregiver.call(disputeRoutes.read, about(left.session))).dispute.decisionNote;
    await stack.advance(29 * DAY_MS);
    expect(await readByCaregiver()).toBe('Mrs Cholmondeley was in hospital.');
    await stack.advance(DAY_MS);
    expect(await readByCaregiver()).toBe(ERASED);
    expect(await holders('Cholmondeley')).toEqual([]);
    expect(await holders('Marjoribanks')).toEqual(EVERYWHERE);
  });
});
