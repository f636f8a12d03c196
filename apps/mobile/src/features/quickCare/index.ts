export { UrgentJobBanner } from './components/UrgentJobBanner';
