import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { Linking } from 'react-native';
import type { ContactsAdapter, ContactsPermission } from './contacts-adapter';

const CONTACT_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.GIVEN_NAME,
  ContactField.PHONES,
] as const;

function convertPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}

export const deviceContacts: ContactsAdapter = {
  getPermission: async () => convertPermission(await getPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestPermissionsAsync()),

  async listContacts() {
    const contacts = await Contact.getAllDetails(CONTACT_FIELDS);
    return contacts
      .map(({ id, fullName, givenName, phones }) => ({
        id,
        fullName: fullName ?? '',
        givenName: givenName ?? '',
        phoneNumbers: (phones ?? []).flatMap(({ number, label }) =>
          number ? { number, label: label ?? '' } : [],
        ),
      }))
      .filter(({ phoneNumbers }) => phoneNumbers.length > 0);
  },

  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },

  openSettings: () => Linking.openSettings(),
};
