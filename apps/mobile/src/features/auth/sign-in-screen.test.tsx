import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/render-app';
import { generatePhone, server } from '../../../testing/test-backend';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ regionCode: '419' }, { regionCode: 'MX' }],
}));

test('a new user picks a country, signs in and saves a name', async () => {
  const phone = generatePhone();
  const { tokenStorage } = renderApp(null);

  fireEvent.press(await screen.findByLabelText(/^Country: Mexico/));
  fireEvent.changeText(await screen.findByLabelText('Search countries'), 'usa');
  fireEvent.press(await screen.findByText('United States'));
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone.slice(2));
  fireEvent.press(screen.getByText('Send code'));
  expect(await screen.findByRole('button', { name: /^Resend code in/ })).toBeDisabled();

  // Checking the number and coming back keeps the code that was sent.
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Enter code'));
  const codeInput = await screen.findByLabelText('6-digit code');
  expect(await server.listSmsMessages(phone)).toHaveLength(1);
  expect(codeInput).toHaveProp('autoComplete', 'one-time-code');
  fireEvent.changeText(codeInput, await server.findLatestSignInCode(phone));

  const nameInput = await screen.findByLabelText('Your name');
  fireEvent(nameInput, 'submitEditing');
  await screen.findByText('Enter your name');
  fireEvent.changeText(nameInput, 'Noor');
  fireEvent(nameInput, 'submitEditing');

  await screen.findByText('No events yet');
  expect(await tokenStorage.loadToken('session')).toEqual(expect.any(String));
});
