import * as shared from '@tendnest/shared';
import { eventChanges } from './eventChanges';

jest.mock('../api/writes', () => ({}));

test('every event that the server sends names what it changes', () => {
  const sent = Object.values(shared).filter((value) => Object.hasOwn(Object(value), 'payload'));
  expect([...eventChanges.keys()].sort()).toEqual(sent.map(({ name }) => name).sort());
});
