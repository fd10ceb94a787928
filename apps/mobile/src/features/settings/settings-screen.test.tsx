import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton } from '../../../testing/press-button';
import { renderApp } from '../../../testing/render-app';
import { addTestGuest, createTestEvent, server } from '../../../testing/test-backend';

test('a host renames the profile, unblocks a guest, hands over and deletes the account', async () => {
  const testEvent = await createTestEvent(server, { name: 'Pie Swap' });
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent, { displayName: 'Noor' });
  await host.callApi('blockParticipant', { eventId, participantId: guest.participantId });
  const { tokenStorage } = renderApp(host, '/settings');

  await pressButton('Edit profile');
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Alex Rivera');
  // Android's back button reaches a modal as `requestClose`.
  fireEvent(screen.getByLabelText('Your name'), 'requestClose');
  await pressButton('Keep editing');
  await pressButton('Save');
  await screen.findByText('Alex Rivera');

  await pressButton('Blocked people');
  await pressButton('Unblock Noor');
  await screen.findByText("You haven't blocked anyone");
  await pressButton('Back');

  await pressButton('Delete account');
  await pressButton('Hand over Pie Swap');
  await pressButton('Noor');
  await screen.findByText('Make Noor the host?');
  fireEvent.press(screen.getAllByText('Hand over').at(-1));
  await screen.findByText('Noor is now the host');
  await pressButton('Delete my account');
  await pressButton('Delete account');

  await screen.findByLabelText('Phone number');
  expect(await tokenStorage.loadToken('session')).toBeNull();
  expect((await guest.callApi('getEvent', { eventId })).participants).toHaveLength(1);
});

test('sign-out warns about a write that has not been sent', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
  const { tokenStorage, network } = renderApp(guest);
  await screen.findByText('Accept');
  jest.spyOn(network, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  fireEvent.press(screen.getByText('Decline'));

  act(() => router.navigate('/settings'));
  await pressButton('Sign out');
  await screen.findByText(/1 change hasn't been sent yet/);
  await pressButton('Sign out anyway');

  await screen.findByLabelText('Phone number');
  expect(await tokenStorage.loadToken('session')).toBeNull();
});
