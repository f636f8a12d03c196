import { notificationArrived } from '@tendnest/shared';
import { onSocketEvent, type PushGateway } from '@/services';

/** Stands in for a push service while the app is open, by listening on its socket. */
export const socketPush: PushGateway = {
  register: async () => 'preview-phone',
  onMessage: (listener) => onSocketEvent(notificationArrived, listener),
};
