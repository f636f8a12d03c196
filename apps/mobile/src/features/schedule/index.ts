export { firstDayShown } from './calendarDays';
export { SessionCard, SessionOutline } from './components/SessionCard';
export { CareHeading } from './components/SessionHeading';
export { UpcomingSessions } from './components/UpcomingSessions';
export { useSessionAtHand } from './hooks/useSessionAtHand';
