import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { translate } from '@/locales/translate';

import type { NotificationChannel, NotificationPermission, PushGateway } from './pushGateway';

function toPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    // Android 13 keeps `granted` true when the user turns the app's notifications off without revoking it.
    return status === PermissionStatus.DENIED ? 'denied' : 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows its permission prompt only once a channel exists. Other systems ignore channels. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('zoneAlerts', {
    name: translate('common.channels.zoneAlerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('reminders', {
    name: translate('common.channels.reminders'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(channelId: NotificationChannel): Promise<boolean> {
  const channel =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(channelId) : null;
  return channel !== null && channel.importance === Notifications.AndroidImportance.NONE;
}

export function createExpoPush(): PushGateway {
  Notifications.setNotificationHandler({
    // Android hides the banner of a silent notification.
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission(channel) {
      if (channel !== undefined && (await isChannelBlocked(channel))) {
        return 'denied';
      }
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async register() {
      await createChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    onReceive(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        const url = notification.request.content.data?.url;
        Notifications.clearLastNotificationResponse();
        handler({ url: typeof url === 'string' ? url : null });
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse !== null) {
        handleResponse(launchResponse);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async showLocal(title, body, { url, channel = 'zoneAlerts' } = {}) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { url } },
        trigger: Platform.OS === 'android' ? { channelId: channel } : null,
      });
    },

    async schedule({ id, title, body, url, deliverAt }) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: 'reminders',
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
  };
}
