import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function buzz(outcome: 'Success' | 'Error'): void {
  // A phone with no haptics has nothing to report.
  notificationAsync(NotificationFeedbackType[outcome]).catch(() => undefined);
}
