import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, Platform } from 'react-native';
import { pressButton } from '../../../testing/press-button';
import { renderApp } from '../../../testing/render-app';
import { createTestEvent, server } from '../../../testing/test-backend';

test('a hidden tab is out of reach of screen readers, and detached on Android', async () => {
  renderApp((await createTestEvent(server)).host);
  await screen.findByText('Saturday Supper');
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByText('Sign out');

  const isDetached = (text) =>
    screen
      .UNSAFE_queryAllByProps({ activityState: 0 })
      .some((scene) => within(scene).queryByText(text, { includeHiddenElements: true }));
  expect(screen.queryByText('Saturday Supper')).toBeNull();
  expect(isDetached('Saturday Supper')).toBe(Platform.OS === 'android');
  expect(isDetached('Sign out')).toBe(false);
});

test("the system's request to close a sheet asks before it drops typed text", async () => {
  const { eventId, host } = await createTestEvent(server);
  renderApp(host, `/events/${eventId}/items`);
  await pressButton('Add item');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Lasagna');
  await screen.findByDisplayValue('Lasagna');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pressButton('Keep editing');
  expect(await screen.findByDisplayValue('Lasagna')).toBeOnTheScreen();
});

test('a navigation closes stacked sheets, on iOS one after the other', async () => {
  const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;
  renderApp((await createTestEvent(server)).host, '/settings');
  await pressButton(/Edit profile/);
  await pressButton(/photo/);
  await waitFor(() => expect(countModals()).toBe(2));

  act(() => router.push('/activity'));
  if (Platform.OS === 'ios') await waitFor(() => expect(countModals()).toBe(1));
  await waitFor(() => expect(countModals()).toBe(0));
});
