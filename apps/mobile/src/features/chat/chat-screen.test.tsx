import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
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
