export { startInbox, type Inbox } from './inbox';
