import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  tap: (): void => trigger('impactLight'),
  success: (): void => trigger('notificationSuccess'),
};
