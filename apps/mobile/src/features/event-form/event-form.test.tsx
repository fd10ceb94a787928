import nativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../../testing/press-button';
import { renderApp } from '../../../testing/render-app';
import { addTestGuest, createTestEvent, server, signInUser } from '../../../testing/test-backend';

/** Gives the platform's picker the result that its native side would report. */
async function pickStart(localDateTime) {
  const result = { timestamp: Date.parse(`${localDateTime}Z`), utcOffset: 0 };
  if (Platform.OS === 'android') {
    nativeDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', ...result });
    await pressButton(/^Start date/);
    expect(nativeDatePicker.open.mock.lastCall).toMatchObject([{ timeZoneName: 'UTC' }]);
  } else {
    const picker = await screen.findByLabelText('Start');
    expect(picker).toHaveProp('timeZoneName', 'UTC');
    await act(async () => fireEvent(picker, 'change', { nativeEvent: result }));
  }
}

test('a host creates an event with the platform picker, across a restart', async () => {
  const host = await signInUser(server);
  const deviceAdapters = renderApp(host);
  await pressButton('Create');
  const nameInput = await screen.findByLabelText('Event name');
  await act(async () => fireEvent.changeText(nameInput, 'Birthday picnic'));
  expect(screen.getByLabelText('Birthday')).toBeChecked();
  await pressButton('Next');
  await screen.findByText('Step 2 of 4');
  await pressButton('Next');
  await pickStart('2020-01-01T18:00');
  await screen.findByText('Start must be in the future');
  await pickStart('2099-06-06T12:30');

  screen.unmount();
  renderApp(host, '/', deviceAdapters);
  await screen.findByText('Step 3 of 4');
  await pressButton(/^Time zone/);
  fireEvent.press(await screen.findByText(/^Pacific Time/));
  await pressButton('Next');
  await screen.findByText(/^12:30 PM PDT/);
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Step 4 of 4')).not.toBeOnTheScreen());
  expect((await host.callApi('listEvents')).events).toMatchObject([
    { name: 'Birthday picnic', coverTheme: 'birthday', startsAt: '2099-06-06T19:30:00.000Z' },
  ]);
});

test('a host opens an event from the list, renames it and starts to host it again', async () => {
  const { host } = await createTestEvent(server, { name: 'Pie Swap' });
  await addTestGuest(server, await createTestEvent(server), { user: host, rsvp: 'pending' });
  renderApp(host);
  await screen.findByText('Alex invited you');
  fireEvent.press(screen.getByText('Pie Swap'));

  await pressButton('Event options');
  await pressButton('Edit');
  const nameInput = await screen.findByDisplayValue('Pie Swap');
  await act(async () => fireEvent.changeText(nameInput, 'Cake Swap'));
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Cake Swap' });

  await pressButton('Event options');
  await pressButton('Host again');
  await pressButton('Next');
  await screen.findByText('Step 4 of 4');
  expect(screen.getByText('14 Alder Lane')).toBeOnTheScreen();
});
