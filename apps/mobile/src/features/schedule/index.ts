export { SessionOutline } from './components/SessionCard';
export { UpcomingSessions } from './components/UpcomingSessions';
