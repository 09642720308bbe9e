import * as Notifications from 'expo-notifications';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifier } from '@/data/platform';

const CHANNEL_ID = 'reminders';

/** Android 13 shows its permission dialog only to an app that has a channel. iOS has no channels. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Unsent work, rejections and receipts',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

// Without a handler, a notification that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier | undefined = {
  getPermission: () => Notifications.getPermissionsAsync().then(toPermission),

  async requestPermission() {
    await createChannel();
    return toPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async listIds() {
    const scheduledRequests = await Notifications.getAllScheduledNotificationsAsync();
    const shownRequests = (await Notifications.getPresentedNotificationsAsync()).map(
      ({ request }) => request,
    );
    return [...scheduledRequests, ...shownRequests].map(({ identifier }) => identifier);
  },

  // An interval, unlike a date, is right on a phone whose clock is wrong. iOS refuses one that is not positive.
  async scheduleNotification({ id, title, body, href }, delayMs) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { href } },
      trigger:
        delayMs > 0
          ? {
              type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
              seconds: Math.ceil(delayMs / 1000),
              channelId: CHANNEL_ID,
            }
          : { channelId: CHANNEL_ID },
    });
  },

  async withdrawNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};

/** Calls `onTap` once for each tap on a notification, including the one that launched the app. */
export function useNotificationTaps(onTap: (href: string) => void): void {
  const response = Notifications.useLastNotificationResponse();
  useEffect(() => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const href = response.notification.request.content.data?.href;
    if (typeof href === 'string') onTap(href);
  }, [response, onTap]);
}
