import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { renderApp } from '../../../testing/render-app';
import { addTestGuest, createTestEvent, server, signInUser } from '../../../testing/test-backend';
import { devicePush } from '../../device/push/device-push';
import { createExpoPush } from '../../device/push/expo-push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockReset().mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    return GRANTED;
  });
});

function renderAppWithPush(user, location) {
  Notifications.getExpoPushTokenAsync.mockResolvedValue({
    data: `ExponentPushToken[${user?.userId}]`,
  });
  return renderApp(user, location, { push: createExpoPush('project-id') });
}

function listDevices({ userId }) {
  return server.database
    .selectFrom('pushDevice')
    .select('platform')
    .where('userId', '=', userId)
    .execute();
}

function createResponse(identifier, data) {
  return { notification: { request: { identifier, content: { data } } } };
}

test('the permission is requested on demand, and revoking it unregisters the device', async () => {
  const user = await signInUser(server);
  const adapters = renderAppWithPush(user, '/settings');
  const turnOnButton = await screen.findByLabelText('Turn on notifications');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(turnOnButton);
  await waitFor(async () => expect(await listDevices(user)).toEqual([{ platform: Platform.OS }]));
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project-id' });
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect([...new Set(channelIds)]).toEqual(
    Platform.OS === 'android' ? ['events', 'rsvps', 'chat', 'reminders'] : [],
  );

  screen.unmount();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  renderApp(user, '/activity', adapters);
  await waitFor(async () => expect(await listDevices(user)).toEqual([]));
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a tapped push opens its tab, from a cold start and while the app runs', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  await addTestGuest(server, testEvent);
  const otherEvent = await createTestEvent(server, { host, name: 'Pie Swap' });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse('launch', { type: 'chat-message', eventId }),
  );
  renderAppWithPush(host, '/');
  await screen.findByRole('tab', { name: /^Chat/, selected: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => handleResponse(createResponse('rsvp', { type: 'rsvp-received', eventId })));
  await screen.findByRole('tab', { name: /^Guests/, selected: true });

  act(() =>
    handleResponse(
      createResponse('reminder', { type: 'event-reminder', eventId: otherEvent.eventId }),
    ),
  );
  await screen.findByRole('tab', { name: /^Items/, selected: true });
  await screen.findAllByText('Pie Swap');

  act(() => handleResponse(createResponse('unknown', { type: 'newer-type', eventId })));
  fireEvent.press(await screen.findByText('Noor is going'));
  await screen.findByRole('tab', { name: /^Guests/, selected: true });
});

test('the decline of a guest with a claim opens Items, and closes what was open', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const item = { id: randomUUID(), name: 'Stuffing', category: 'food', quantityNeeded: 1 };
  await host.callApi('createItem', { eventId, body: item });
  await guest.callApi('setItemClaim', { eventId, itemId: item.id, body: { quantity: 1 } });
  await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
  renderAppWithPush(host, '/activity');
  fireEvent.press(await screen.findByText(/Stuffing/));
  await screen.findByRole('tab', { name: /^Items/, selected: true });

  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  const data = { type: 'rsvp-received', eventId };
  fireEvent.press(screen.getByLabelText('Event options'));
  await screen.findByText('Cancel event');
  act(() => handleResponse(createResponse('going', data)));
  await screen.findByRole('tab', { name: /^Guests/, selected: true });
  expect(screen.queryByText('Cancel event', { includeHiddenElements: true })).toBeNull();

  fireEvent.press(screen.getByLabelText('Event options'));
  fireEvent.press(await screen.findByText('Cancel event'));
  await screen.findByText(/^Cancel .*\?$/);
  act(() => handleResponse(createResponse('declined', { ...data, hasReleasedClaims: true })));
  await screen.findByRole('tab', { name: /^Items/, selected: true });
  expect(screen.queryByText(/^Cancel .*\?$/)).toBeNull();
});

test('a signed-out device shows no pushes of the previous account', async () => {
  Notifications.dismissAllNotificationsAsync.mockClear();
  renderAppWithPush(null, '/');
  await screen.findByLabelText('Phone number');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a build without an Expo project works without push', async () => {
  renderApp(await signInUser(server), '/activity', { push: devicePush });
  await screen.findByText('Nothing yet');
  expect(await devicePush.getPermission()).toBe('unavailable');
  expect(screen.queryByText('Notifications are off')).toBeNull();
});
