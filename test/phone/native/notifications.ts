import { beforeEach } from '@jest/globals';
import { defineExpoModule, emitExpoEvent, PLATFORM } from '../support/native-registry';

/**
 * `scheduled` and `shown` hold notification requests by identifier. `permission` is `undetermined`, `granted` or
 * `denied`, and `dialogAnswer` is what it becomes when the app asks. `showCount` counts every alert.
 */
export const notifications = {};

beforeEach(() => {
  Object.assign(notifications, {
    permission: 'undetermined',
    dialogAnswer: 'granted',
    scheduled: new Map(),
    shown: new Map(),
    showCount: 0,
    channelIds: new Set(),
    lastResponse: null,
  });
});

function showNotification(request) {
  notifications.scheduled.delete(request.identifier);
  notifications.shown.set(request.identifier, request);
  notifications.showCount++;
}

/** Shows what is scheduled, as if its time had come. */
export function showScheduledNotifications() {
  for (const request of notifications.scheduled.values()) showNotification(request);
}

/** Taps the notification with `title`. If the app is not running, launch it next. */
export function tapNotification(title) {
  const request = Array.from(notifications.shown.values()).find(({ content }) => content.title === title);
  notifications.shown.delete(request.identifier);
  notifications.lastResponse = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { request },
  };
  emitExpoEvent('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', notifications.lastResponse);
}

async function getPermissionsAsync() {
  const status = notifications.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

defineExpoModule('ExpoNotificationPermissionsModule', () => ({
  getPermissionsAsync,
  requestPermissionsAsync() {
    const canShowDialog = PLATFORM === 'ios' || notifications.channelIds.size > 0;
    if (canShowDialog && notifications.permission === 'undetermined')
      notifications.permission = notifications.dialogAnswer;
    return getPermissionsAsync();
  },
}));

defineExpoModule('ExpoNotificationChannelManager', () => ({
  setNotificationChannelAsync: async (id) => void notifications.channelIds.add(id),
}));

defineExpoModule('ExpoNotificationScheduler', () => ({
  getAllScheduledNotificationsAsync: async () => Array.from(notifications.scheduled.values()),
  cancelScheduledNotificationAsync: async (identifier) => void notifications.scheduled.delete(identifier),
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (PLATFORM === 'android' && !notifications.channelIds.has(trigger.channelId))
      throw new Error(`There is no channel ${trigger.channelId}`);
    if (trigger?.seconds <= 0) throw new Error('The time interval must be greater than 0');
    if (trigger?.seconds) notifications.scheduled.set(identifier, { identifier, content, trigger });
    else showNotification({ identifier, content, trigger });
    return identifier;
  },
}));

defineExpoModule('ExpoNotificationPresenter', () => ({
  getPresentedNotificationsAsync: async () =>
    Array.from(notifications.shown.values(), (request) => ({ request })),
  dismissNotificationAsync: async (identifier) => void notifications.shown.delete(identifier),
}));

defineExpoModule('ExpoNotificationsEmitter', () => ({
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse() {
    notifications.lastResponse = null;
  },
}));

defineExpoModule('NotificationsServerRegistrationModule', () => ({
  getRegistrationInfoAsync: async () => null,
}));

// The library requires these on import. The app calls none of them.
for (const name of [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
]) {
  defineExpoModule(name, () => ({}));
}
