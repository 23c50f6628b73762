import Constants from 'expo-constants';
import type { NotificationResponse } from 'expo-notifications';

/** Push needs a build that belongs to an Expo project. Without one, as in Expo Go, notices come in the app and by email. */
const projectId = (): string | undefined => Constants.expoConfig?.extra?.eas?.projectId;

/** This phone's push token, or nothing without permission. The question is put only if `mayAsk`, and only once. */
export async function pushToken(mayAsk: boolean): Promise<string | undefined> {
  if (!projectId()) return undefined;
  const notifications = await import('expo-notifications');
  // Android shows its permission question only once a channel exists. iOS ignores this.
  await notifications.setNotificationChannelAsync('default', {
    name: 'Shipments and payments',
    importance: notifications.AndroidImportance.HIGH,
  });
  const before = await notifications.getPermissionsAsync();
  const { granted } =
    mayAsk && before.status === 'undetermined' ? await notifications.requestPermissionsAsync() : before;
  return granted ? (await notifications.getExpoPushTokenAsync({ projectId: projectId() })).data : undefined;
}

export interface PushListener {
  onArrive(): void;
  /** Also for the push that started the app. */
  onOpen(path: string): void;
}

/** Returns the way to stop listening. */
export async function listenForPushes({ onArrive, onOpen }: PushListener): Promise<() => void> {
  if (!projectId()) return () => {};
  const notifications = await import('expo-notifications');
  notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  function open(response: NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    notifications.clearLastNotificationResponse();
    if (typeof path === 'string') onOpen(path);
  }
  open(notifications.getLastNotificationResponse());
  const subscriptions = [
    notifications.addNotificationReceivedListener(onArrive),
    notifications.addNotificationResponseReceivedListener(open),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}
