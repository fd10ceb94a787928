import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { renderApp } from '../../../testing/render-app';
import { addTestGuest, createTestEvent, server } from '../../../testing/test-backend';
import { printPage } from '../../device/files/print-page';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    create() {}
  },
  File: class {
    static downloadFileAsync(uri, _destination, { headers }) {
      return fetch(uri, { headers });
    }
  },
}));

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

test('a host fills the list from a template, closes a dietary gap and prints the cards', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  await guest.callApi('setRsvp', {
    eventId,
    body: { rsvp: 'going', adultCount: 2, dietaryNeedCounts: { vegan: 2, dairy: 1 } },
  });
  renderApp(host, `/events/${eventId}/items`);

  await screen.findByText('Nothing in the pot yet');
  await pressText('Start from a template');
  await pressText('Brunch');
  await pressLabel('Decrease Coffee');
  await pressText('Add 6 items');
  await screen.findByText('2 vegans, no vegan main yet');

  await pressLabel('Add a vegan main');
  await pressLabel("I'll bring A vegan main");
  await screen.findByText('At this party: 1 dairy allergy');
  await pressLabel('Contains dairy');
  await screen.findByText(/A vegan dish can't contain dairy/);
  await pressLabel('Contains dairy');
  fireEvent.changeText(screen.getByLabelText('Dish name (optional)'), 'Tofu scramble');
  await pressText("I'll bring it");
  await screen.findByText('2 vegans: Tofu scramble, marked vegan');
  await waitFor(() => expect(screen.queryAllByText('Not confirmed yet').length).toBe(0));

  await pressText('Print dish cards');
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  expect(printAsync.mock.calls[0][0].html).toContain('Tofu scramble');
});

test('printPage ignores a dismissed print dialog and reports any other failure', async () => {
  const page = { uri: `${server.url}/privacy`, fileName: 'page.html', mimeType: 'text/html' };
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('dismissed'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await expect(printPage(page)).resolves.toBeUndefined();

  printAsync.mockRejectedValueOnce(new Error('rendering failed'));
  await expect(printPage(page)).rejects.toThrow('rendering failed');
});
