import { fireEvent, screen } from '@testing-library/react-native';
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { Linking, Share } from 'react-native';
import { pressButton } from '../../../testing/press-button';
import { renderApp } from '../../../testing/render-app';
import { createTestEvent, server } from '../../../testing/test-backend';
import { deviceContacts } from '../../device/contacts/device-contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', GIVEN_NAME: 'givenName', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const ADDRESS_BOOK = [
  {
    id: '1',
    fullName: 'Noor Haddad',
    givenName: 'Noor',
    phones: [
      { id: '1', label: 'mobile', number: '\u202D(202) 555-0181\u202C' },
      { id: '2', number: '+12025550181' },
    ],
  },
  { id: '2', fullName: 'Email Only', givenName: null, phones: [{ id: '3' }] },
  { id: '3', fullName: 'Voicemail', givenName: null, phones: [{ id: '4', number: '123' }] },
];

async function renderInviteScreen(permissionResponse) {
  getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
  requestPermissionsAsync.mockResolvedValue(permissionResponse);
  const testEvent = await createTestEvent(server);
  renderApp(testEvent.host, `/events/${testEvent.eventId}/invite`, { contacts: deviceContacts });
  return testEvent;
}

test('a host with limited access shares a contact and invites them', async () => {
  Contact.getAllDetails.mockResolvedValue([]);
  Contact.presentAccessPicker.mockImplementation(async () =>
    Contact.getAllDetails.mockResolvedValue(ADDRESS_BOOK),
  );
  const { eventId, host } = await renderInviteScreen({
    status: 'granted',
    granted: true,
    accessPrivileges: 'limited',
  });

  await pressButton('Share more');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Noor Haddad/ }));
  expect(screen.getByRole('checkbox', { name: /Voicemail/ })).toBeDisabled();
  expect(screen.queryByText('Email Only')).toBeNull();
  await pressButton('Review and send');
  await screen.findByText(/You're invited to Saturday Supper/);
  await pressButton('Send');

  await screen.findByText('1 Pending');
  const { participants } = await host.callApi('getEvent', { eventId });
  expect(participants[1]).toMatchObject({ phone: '+12025550181', displayName: 'Noor' });
});

test('a host who denied access opens Settings, adds a guest by name and shares their link', async () => {
  const openSettingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const sharedMessage = new Promise((resolve) => {
    jest.spyOn(Share, 'share').mockImplementation(async ({ message }) => {
      resolve(message);
      return { action: Share.sharedAction };
    });
  });
  await renderInviteScreen({ status: 'denied', granted: false });

  await pressButton('Open Settings');
  expect(openSettingsSpy).toHaveBeenCalled();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Grandma June');
  await pressButton('Review and send');
  await pressButton('Add to the guest list');
  await pressButton('Send link to Grandma June');

  await screen.findByRole('button', { name: 'Send link to Grandma June', busy: false });
  expect(await sharedMessage).toMatch(/Saturday Supper.*\/i\/[\w-]{22}$/);
});
