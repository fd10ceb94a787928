import type { ContactsAdapter } from './contacts-adapter';

/** Browsers give no access to an address book, so the Invite screen offers manual entry and import. */
export const deviceContacts: ContactsAdapter = {
  getPermission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  listContacts: async () => [],
  extendLimitedAccess: async () => {},
  openSettings: async () => {},
};
