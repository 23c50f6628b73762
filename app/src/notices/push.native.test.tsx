import { render, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { endSession, startSession } from '../session/session';
import { answerWith, json, userNamed } from '../testing/fake-server';
import { PushKeeper } from './push-keeper';

const mockOpenPath = jest.fn();
jest.mock('../navigation/links', () => ({ useOpenPath: () => mockOpenPath }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project' } } } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `ExponentPushToken[${projectId}]` }),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const tapOn = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

async function showFor(user) {
  const fetch = answerWith(() => json(undefined, 204));
  await endSession('signedOut');
  await startSession('token', user);
  render(<PushKeeper />);
  await waitFor(() => expect(Notifications.getPermissionsAsync).toHaveBeenCalled());
  return fetch;
}

test('a seller is not asked about notifications before their first shipment', async () => {
  const fetch = await showFor(userNamed('ada'));
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
});

test("with a shipment they are asked, and the phone's token goes to the server", async () => {
  const fetch = await showFor({ ...userNamed('ada'), hasShipments: true });
  await waitFor(() => expect(fetch).toHaveBeenCalled());
  expect(fetch.mock.calls[0]).toMatchObject([
    expect.stringContaining('/push-token'),
    { body: '{"token":"ExponentPushToken[project]"}' },
  ]);
});

test('a push opens its screen, whether it started the app or came later', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('/shipments/first'));
  await showFor(userNamed('ada'));
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapOn('/shipments/second'));
  expect(mockOpenPath.mock.calls).toEqual([['/shipments/first'], ['/shipments/second']]);
});
