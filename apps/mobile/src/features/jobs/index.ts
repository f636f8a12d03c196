export { InviteSheet } from './components/InviteSheet';
export { JobCard } from './components/JobCard';
