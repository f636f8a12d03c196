import fc from 'fast-check';
import { transcriptOf } from './transcript';

const HOUR_MS = 3_600_000;
const dayOf = ({ sentAt }) => new Date(sentAt).toLocaleDateString('en-CA');

const histories = fc.array(fc.tuple(fc.boolean(), fc.nat(30))).map((steps) => {
  let clock = Date.parse('2027-03-12T15:00:00Z');
  return steps.map(([isMine, hours], index) => ({
    id: `id ${index}`,
    localId: `local ${index}`,
    position: index + 1,
    recipientId: isMine ? 'maya' : 'me',
    sentAt: new Date((clock += hours * HOUR_MS)).toISOString(),
  }));
});

test('each message shows once and in order, under its own day, with the queue last', () => {
  const property = fc.property(histories, (history) => {
    const unacknowledged = history.filter(({ recipientId }) => recipientId === 'maya').slice(-1);
    const queue = [
      ...unacknowledged,
      { localId: 'a', recipientId: 'maya' },
      { localId: 'b', recipientId: 'tom' },
      { localId: 'c', recipientId: 'maya' },
    ];

    const shown = transcriptOf('maya', [...history].reverse(), queue).map(
      ({ day, key }) => day ?? key
    );
    expect(shown).toEqual([
      ...new Set(history.flatMap((message) => [dayOf(message), message.id])),
      'a',
      'c',
    ]);
  });
  fc.assert(property, { seed: 11 });
});
