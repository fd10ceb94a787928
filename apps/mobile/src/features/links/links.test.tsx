import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { pressButton } from '../../../testing/press-button';
import { renderApp } from '../../../testing/render-app';
import { addLinkGuest, createTestEvent, server, signInUser } from '../../../testing/test-backend';

async function listParticipantNames({ host, eventId }) {
  const { participants } = await host.callApi('getEvent', { eventId });
  return participants.map(({ displayName }) => displayName);
}

test('a host shares the group link, and a visitor joins by name and is recognized on return', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const testEvent = await createTestEvent(server);
  renderApp(testEvent.host, `/events/${testEvent.eventId}/share`);
  await pressButton('Turn on group link');
  await screen.findByLabelText('QR code of the group link');
  await pressButton('Share link');
  const [groupLinkPath] = shareSpy.mock.calls[0][0].message.match(/\/j\/\S+/);
  screen.unmount();

  const adapters = renderApp(null, groupLinkPath);
  await pressButton('Going');
  await screen.findByText('Enter your name');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Sam');
  await pressButton('Going');
  await screen.findByText("You're here as Sam");
  screen.unmount();

  renderApp(null, groupLinkPath, adapters);
  await screen.findByText("You're here as Sam");
  screen.unmount();

  renderApp(await signInUser(server, 'Mei'), groupLinkPath);
  await pressButton('Maybe');
  await screen.findByText('14 Alder Lane');
  expect(await listParticipantNames(testEvent)).toEqual(['Alex', 'Sam', 'Mei']);
});

test('a personal link opens its event, and a signed-in user can keep it', async () => {
  const testEvent = await createTestEvent(server);
  const { sharedLinkToken } = await addLinkGuest(server, testEvent, { phone: null });
  renderApp(await signInUser(server, 'Iris Novak'), `/i/${sharedLinkToken}`);

  await pressButton("Yes, that's me");

  await screen.findByText('14 Alder Lane');
  await waitFor(() => expect(screen.queryByText(/You're here as|Are you Iris/)).toBeNull());
  expect(await listParticipantNames(testEvent)).toEqual(['Alex', 'Iris Novak']);
});

test('an unknown link says that it no longer works', async () => {
  renderApp(null, `/i/${'a'.repeat(22)}`);
  expect(await screen.findByText(/This link no longer works/)).toBeOnTheScreen();
});
