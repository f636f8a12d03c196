export { INSTALLED_MARK } from './protocol';
export { clockOffset } from './server/clock-offset';
export { keychainOf, type Credentials } from './server/keychain';
export { startPreview, type Preview } from './server/start';
