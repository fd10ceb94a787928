import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { pressButton } from '../../../testing/press-button';
import { renderApp } from '../../../testing/render-app';
import { addLinkGuest, createTestEvent, server, signInUser } from '../../../testing/test-backend';
import { subscribeToForeground } from '../../device/connectivity/subscribe-to-foreground';
import { createDeviceNetwork } from '../../device/network/device-network';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

/** Calls the listeners of a React Native module that the preset mocks. */
function emitEvent(nativeModule, payload) {
  return act(async () => {
    for (const [, listener] of [...nativeModule.addEventListener.mock.calls]) listener(payload);
  });
}

function goBack() {
  if (Platform.OS === 'ios') return pressButton('Back');
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Resolves when a tap on the iOS status bar would reach only the scroll view that shows `text`. */
function waitForStatusBarTarget(text) {
  return waitFor(() => {
    const targets = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'RCTScrollView' && props.scrollsToTop !== false,
    );
    expect(targets.length).toBe(1);
    expect(within(targets[0]).getByText(text)).toBeOnTheScreen();
  });
}

test('a universal link launches the app, and a second link opens while it runs', async () => {
  const firstGuest = await addLinkGuest(server, await createTestEvent(server));
  const secondGuest = await addLinkGuest(
    server,
    await createTestEvent(server, { name: 'Pie Swap' }),
  );
  const launchUrl = `https://potluck.example/i/${firstGuest.smsLinkToken}`;
  getLinkingURL.mockReturnValue(launchUrl);
  Linking.getInitialURL.mockResolvedValue(launchUrl);

  renderApp(null, null);
  await screen.findByText('1 person going');
  await emitEvent(Linking, { url: `potluck://i/${secondGuest.smsLinkToken}` });
  await screen.findByText('Pie Swap');
  await screen.findByText('1 person going');

  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'Saturday Supper' })).toBeOnTheScreen();
});

test('the app catches up in the foreground, and hands a link in a message to the system', async () => {
  const { eventId, host } = await createTestEvent(server);
  renderApp(host, `/events/${eventId}/chat`, {
    connectivity: { subscribeToForeground, subscribeToNetworkChanges: () => () => {} },
    // A suspended app receives no frames.
    network: { ...createDeviceNetwork(server.url), openSocket: () => ({ close() {} }) },
  });
  await screen.findByText('No messages yet');
  const url = 'https://recipes.example/pie';
  await host.callApi('sendMessage', { eventId, body: { id: randomUUID(), body: url } });

  await emitEvent(AppState, 'active');
  fireEvent.press(await screen.findByRole('link', { name: url }));
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test("the platform's back control leads through the wizard's steps to Events", async () => {
  renderApp(await signInUser(server));
  await pressButton('Create');
  fireEvent.changeText(await screen.findByLabelText('Event name'), 'Picnic');
  await pressButton('Next');
  await screen.findByText('Step 2 of 4');

  await goBack();
  await screen.findByText('Step 1 of 4');
  await goBack();
  expect(await screen.findByText(/Tap to finish/)).toBeOnTheScreen();
});

test('only the visible tab scrolls to the top, and back leaves the event and then Settings', async () => {
  renderApp((await createTestEvent(server)).host);
  fireEvent.press(await screen.findByText('Saturday Supper'));
  await waitForStatusBarTarget('1 person going');
  fireEvent.press(screen.getByRole('tab', { name: /^Photos/ }));
  await waitForStatusBarTarget('No photos yet');

  await goBack();
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await waitForStatusBarTarget('Sign out');
  if (Platform.OS === 'android') await goBack();
  else fireEvent.press(screen.getByRole('tab', { name: 'Events' }));
  await waitForStatusBarTarget('Saturday Supper');
});
