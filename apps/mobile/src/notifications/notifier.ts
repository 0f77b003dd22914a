import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifier } from './notifier-types';

const CHANNEL_ID = 'visitor-messages';

function conversationOf({ request }: Notifications.Notification): string | undefined {
  const id = request.content.data?.conversationId;
  return typeof id === 'string' ? id : undefined;
}

export const notifier: Notifier = {
  async prepare(channelName) {
    // Without a handler, nothing is shown while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    // Android 13 shows no permission prompt until a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  async readPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async show({ id, conversationId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { conversationId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  async dismiss(isStale) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const conversationId = conversationOf(notification);
      if (conversationId !== undefined && isStale(conversationId)) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  onTap(handler) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const conversationId = response && conversationOf(response.notification);
      if (!conversationId) return;
      // Or the next sign-in would follow the same tap again.
      Notifications.clearLastNotificationResponse();
      handler(conversationId);
    };
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },

  async showUnreadCount(count) {
    // On Android a count of zero takes back every notification, those of channels too.
    if (count === 0 && Platform.OS === 'android') return;
    await Notifications.setBadgeCountAsync(count);
  },
};
