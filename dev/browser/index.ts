export { Browsing, type PhoneOptions, type WindowOptions } from './browsing';
export type { Driver } from './driver';
export type { Phone } from './phone';
