export { NotificationBell } from './components/NotificationBell';
export { SeenMarker } from './components/SeenMarker';
