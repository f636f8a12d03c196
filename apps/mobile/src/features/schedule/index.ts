export { firstDayShown } from './calendarDays';
export { SessionCard, SessionOutline } from './components/SessionCard';
export { CareHeading } from './components/SessionHeading';
export { NextSession } from './components/NextSession';
export { useSessionAtHand } from './hooks/useSessionAtHand';
export { useSessionsToAnswer } from './hooks/useSessionsToAnswer';
