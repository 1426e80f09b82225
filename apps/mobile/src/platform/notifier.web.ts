import type { Notifier } from './notifier';

export const notifier: Notifier = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  schedule(title, body) {
    new Notification(title, { body });
    return Promise.resolve();
  },
};
