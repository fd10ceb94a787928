import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { renderApp } from '../../../testing/render-app';
import { addLinkGuest, createTestEvent, server } from '../../../testing/test-backend';
import { createDeviceConnectivity } from '../../device/connectivity/device-connectivity';
import { createDeviceNetwork } from '../../device/network/device-network';
import { deviceStorage } from '../../device/storage/device-storage';
import { deviceTokenStorage } from '../../device/token-storage/device-token-storage';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-secure-store', () => {
  const tokens = new Map();
  return {
    getItemAsync: async (name) => tokens.get(name) ?? null,
    setItemAsync: async (name, token) => void tokens.set(name, token),
    deleteItemAsync: async (name) => void tokens.delete(name),
  };
});

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  const Storage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) =>
      void values.set(key, typeof value === 'function' ? value(values.get(key) ?? null) : value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
  return { Storage };
});

test('with the phone adapters, a restart without a connection opens the chat and queues a message', async () => {
  const { eventId, host } = await createTestEvent(server);
  await SecureStore.setItemAsync('session', host.token);
  const network = createDeviceNetwork(server.url);
  const adapters = renderApp(null, '/', {
    connectivity: createDeviceConnectivity(server.url),
    network,
    storage: deviceStorage,
    tokenStorage: deviceTokenStorage,
  });
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${server.url}/api/health` }),
  );
  await screen.findByText('Saturday Supper');
  await waitFor(async () =>
    expect(await deviceStorage.getItem(`session:${host.userId}/query-cache`)).toContain(
      'messageHistory',
    ),
  );

  screen.unmount();
  const fetchMock = jest.spyOn(network, 'fetch').mockRejectedValue(new TypeError('offline'));
  renderApp(null, `/events/${eventId}/chat`, adapters);
  await screen.findByText('Waiting for connection');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'On my way');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Waiting to send');

  fetchMock.mockRestore();
  const [reportNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  act(reportNetworkChange);
  await waitFor(async () =>
    expect((await host.callApi('listMessages', { eventId })).messages).toMatchObject([
      { body: 'On my way' },
    ]),
  );
});

test('a link to one event opens it while another is on screen', async () => {
  const { eventId, host } = await createTestEvent(server);
  const otherEvent = await createTestEvent(server, { host, name: 'Pie Swap' });
  renderApp(host, `/events/${eventId}/chat`);
  await screen.findByText('No messages yet');
  act(() => router.push(`/events/${otherEvent.eventId}/chat`));
  expect(await screen.findByText('Pie Swap')).toBeOnTheScreen();
});

test('a link that is revoked while its event is open says so', async () => {
  const testEvent = await createTestEvent(server);
  const { participantId, smsLinkToken } = await addLinkGuest(server, testEvent);
  renderApp(null, `/i/${smsLinkToken}`);
  await screen.findByRole('tab', { name: 'Chat' });
  await testEvent.host.callApi('revokePersonalLinks', {
    eventId: testEvent.eventId,
    participantId,
  });
  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});

test('a session that is revoked elsewhere leads to sign-in and clears the cached photos', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const { host } = await createTestEvent(server);
  renderApp(host);
  await screen.findByText('Saturday Supper');
  await host.callApi('signOutEverywhere');
  await screen.findByLabelText('Phone number');
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('an unknown path leads back into the app', async () => {
  renderApp(null, '/unknown/path');
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Events' }));
  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('unreadable device storage shows the error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  renderApp(null, '/', {
    tokenStorage: { loadToken: () => Promise.reject(new Error('keychain error')) },
  });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
