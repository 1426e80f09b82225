/** The phone's side: what the baker will answer, and what has been shown. */
export const tray = { allowed: true, timesAsked: 0, channels: [], shown: [] };
let handler;

beforeEach(() => void Object.assign(tray, { allowed: true, timesAsked: 0, channels: [], shown: [] }));

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = (given) => void (handler = given);
export const setNotificationChannelAsync = async (id) => void tray.channels.push(id);

export async function requestPermissionsAsync() {
  tray.timesAsked += 1;
  return { granted: tray.allowed };
}

export async function scheduleNotificationAsync({ content, trigger }) {
  const { shouldShowBanner } = await handler.handleNotification();
  if (shouldShowBanner && tray.channels.includes(trigger.channelId)) tray.shown.push(content);
}
