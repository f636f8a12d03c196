import { act } from '@testing-library/react-native';
import { eventually } from './gestures';

const open = [];
const dialog = (action) =>
  jest.fn(() => new Promise((resolve) => open.push((timestamp) => resolve({ action, timestamp }))));

/** The system's two dialogs. Each stays open until it is answered. */
export const dialogs = { date: dialog('dateSetAction'), time: dialog('timeSetAction') };

/** Answers the open dialog, and the one that follows it. */
export async function answerDialogs(instant) {
  await eventually(() => expect(open).toHaveLength(1));
  while (open.length > 0) await act(async () => open.pop()(new Date(instant).getTime()));
}
