import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { startCrashReports } from './src/services';

// Both settings are written into the bundle from .env or the build's environment.
startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(() => createElement(App, { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL }));
