import {
  AndroidImportance,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

export interface Notifier {
  /** Whether notifications may be shown. The system asks the baker only while that is unsettled. */
  requestPermission: () => Promise<boolean>;
  schedule: (title: string, body: string) => Promise<void>;
}

const channelId = 'low-stock';

// Stock runs low while the app is open, when a notification is dropped unless a handler shows it.
// Android shows no banner for one without sound.
setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const notifier: Notifier = {
  async requestPermission() {
    // Android asks only once there is a channel. On iOS this does nothing.
    await setNotificationChannelAsync(channelId, { name: 'Low stock', importance: AndroidImportance.HIGH });
    return (await requestPermissionsAsync()).granted;
  },
  async schedule(title, body) {
    await scheduleNotificationAsync({ content: { title, body }, trigger: { channelId } });
  },
};
