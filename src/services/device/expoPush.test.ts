import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPush } from './expoPush';

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

it('creates the high-importance channel before it asks for the permission', async () => {
  await createExpoPush().register();

  const { calls, invocationCallOrder } = Notifications.setNotificationChannelAsync.mock;
  expect(calls[0]).toEqual(['zoneAlerts', { name: 'Alertes zones rouges', importance: 6 }]);
  expect(invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await createExpoPush().getPermission()).toBe(expected);
});

it('reads a channel that the user turned off as denied on Android', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await createExpoPush().getPermission('zoneAlerts')).toBe(
    Platform.select({ android: 'denied', ios: 'granted' }),
  );
});

it('shows a notification at once, on its channel on Android', async () => {
  await createExpoPush().showLocal('Titre', 'Texte', { url: '/zones/zone-1' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Titre', body: 'Texte', sound: true, data: { url: '/zones/zone-1' } },
    trigger: Platform.select({ ios: null, android: { channelId: 'zoneAlerts' } }),
  });
});

it('shows a banner with sound in the foreground', async () => {
  createExpoPush();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it('reports the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ url: '/zones/zone-1' }));
  const handler = jest.fn();

  createExpoPush().onReceive(handler);

  expect(handler.mock.calls).toEqual([[{ url: '/zones/zone-1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a null url for a tapped notification that has none', () => {
  const handler = jest.fn();
  createExpoPush().onReceive(handler);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse({}));

  expect(handler).toHaveBeenCalledWith({ url: null });
});
