export { BookedActions } from './components/BookedActions';
export { BookSheet } from './components/BookSheet';
export { OpenRequest, OpenRequests, useOpenRequest } from './components/OpenRequests';
export { useLeadsToBooking } from './hooks/useLeadsToBooking';
export { knownRegular } from './knownRegular';
