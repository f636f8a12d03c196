import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mailFailure } from './send-failure.rules';

const refusedWith = (response, recipient = 'dana@example.com') =>
  mailFailure({ message: `Rejected: ${response}`, command: 'RCPT TO', response }, recipient);

test.each([
  ['550 5.1.1 <dana@example.com>: User unknown in relay recipient table', true],
  ['550-5.1.1 That account does not exist.\n550 5.1.1 Check the spelling', true],
  ['556 5.1.10 Domain does not accept mail', true],
  ['550 Unrouteable address', true],
  ['550 No such user here', true],
  ['554 5.7.1 <dana@example.com>: Relay access denied', false],
  ['550 relay not permitted', false],
  ['530 5.7.0 Authentication required', false],
  ['553 5.1.8 Domain of sender address does not exist', false],
  ['550 Sender domain does not exist', false],
  ['550 Daily quota exceeded', false],
  ['450 4.1.1 User unknown', false],
])('whether %j is final: %s', (response, isFinal) => {
  expect(refusedWith(response).isFinal).toBe(isFinal);
});

test('a fault never repeats the recipient', () => {
  expect(refusedWith('550 5.1.1 Dana... User unknown').fault).toBe('550 5.1.1 User unknown');
  fc.assert(
    fc.property(fc.emailAddress(), (address) => {
      expect(refusedWith(`554 5.7.1 <${address}>: Relay access denied`, address).fault).toBe(
        '554 5.7.1 Relay access denied'
      );
    }),
    { seed: 1 }
  );
});
