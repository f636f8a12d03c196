export { SessionExtras } from './components/SessionExtras';
