import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../testing/render-app';
import { addTestGuest, createTestEvent, server } from '../../../testing/test-backend';

test('a guest sends and receives messages until declining', async () => {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  renderApp(guest, `/events/${eventId}/chat`);
  await screen.findByText('No messages yet');

  await host.callApi('sendMessage', {
    eventId,
    body: { id: randomUUID(), body: 'Who has chairs?' },
  });
  await screen.findByText('Who has chairs?');
  fireEvent.changeText(screen.getByLabelText('Message'), ' I have four ');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByRole('button', { name: 'I have four' });
  expect((await host.callApi('listMessages', testEvent)).messages[1].body).toBe('I have four');

  await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
  await screen.findByText('You are no longer in this chat');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a hidden chat neither announces a message nor marks it as read', async () => {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const sendMessage = (body) =>
    host.callApi('sendMessage', { eventId, body: { id: randomUUID(), body } });
  const getUnreadCount = async () =>
    (await guest.callApi('getEvent', { eventId })).viewer.unreadMessageCount;
  AccessibilityInfo.announceForAccessibility.mockClear();
  renderApp(guest, `/events/${eventId}/guests`);
  await screen.findByText('No messages yet', { includeHiddenElements: true });

  await sendMessage('Who has chairs?');
  await screen.findByText('Who has chairs?', { includeHiddenElements: true });
  await screen.findByLabelText('1 unread');
  expect(screen.queryByText('Who has chairs?')).toBeNull();
  expect(await getUnreadCount()).toBe(1);

  fireEvent.press(screen.getByRole('tab', { name: /^Chat/ }));
  await waitFor(async () => expect(await getUnreadCount()).toBe(0));
  await sendMessage('And a table?');
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalled());
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Alex says: And a table?'],
  ]);
});
