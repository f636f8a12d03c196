export { isAskedToStay, SessionExtras } from './components/SessionExtras';
