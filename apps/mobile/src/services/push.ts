import type { InboxNotification } from '@tendnest/shared';

type PushMessage = Pick<InboxNotification, 'title' | 'body' | 'subject'>;

/** What a push service has to offer the app. The app ships with none. */
export interface PushGateway {
  /** Called once a member has signed in. Gives this phone's push token, for the server to keep. */
  register(): Promise<string>;
  /** Returns the way to stop listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
