import { init } from '@sentry/react-native';
import { startCrashReports } from './monitoring';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test('crash reports start only with a DSN, and say nothing about the person', () => {
  startCrashReports('');
  expect(init).not.toHaveBeenCalled();

  startCrashReports('https://key@sentry.example.com/1');
  const [[options]] = init.mock.calls;
  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
  const event = { message: 'Boom', user: { id: '7' }, request: { url: '/places?q=12 Alder' } };
  expect(options.beforeSend(event)).toEqual({ message: 'Boom' });
});
