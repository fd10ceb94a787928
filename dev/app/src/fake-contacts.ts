import type {
  ContactsAdapter,
  ContactsPermission,
  DeviceContact,
} from '@potluck/mobile/src/device/contacts/contacts-adapter';

const GIVEN_NAMES = [
  'Noor',
  'Sam',
  'Mei',
  'Iris',
  'Theo',
  'José',
  'Zoë',
  'Amara',
  'Ben',
  'Chloé',
  'Dev',
  'Elena',
  'Farid',
  'Grace',
  'Hiro',
  'Kofi',
  'Lena',
  'Omar',
  'Priya',
];
const FAMILY_NAMES = [
  'Haddad',
  'Ortiz',
  'Lin',
  'Novak',
  'Park',
  'García',
  'Müller',
  'Okafor',
  'Cohen',
  'Martin',
  'Patel',
  'Rossi',
  'Rahimi',
  'Kim',
  'Tanaka',
  'Mensah',
  "O'Brien",
];
const AREA_CODES = [
  202, 201, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218, 219, 301, 302,
  303, 304, 305, 307, 308, 309, 310, 312, 313, 314, 315, 316, 317, 318, 319, 401, 402, 404, 405,
  406, 407, 408, 409, 410, 412, 413, 414, 415, 417, 419, 501,
];
const LIMITED_ACCESS_INCREMENT = 3;

export interface FakeContactsOptions {
  /** The user's response to the permission prompt. */
  permission?: ContactsPermission;
  /** At most 5,000. */
  contactCount?: number;
}

declare global {
  /** A browser test sets this before the app loads. */
  var fakeContactsOptions: FakeContactsOptions | undefined;
}

/** The numbers are in ranges reserved for fiction. Every tenth contact has two. */
function generateContact(index: number): DeviceContact {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length] ?? '';
  const localNumber = `555-01${String((index + 1) % 100).padStart(2, '0')}`;
  const mobileNumber = {
    label: 'mobile',
    number: `(${AREA_CODES[Math.floor(index / 100)]}) ${localNumber}`,
  };
  const homeNumber = { label: 'home', number: `+1 503 ${localNumber}` };
  return {
    id: `contact-${index}`,
    fullName: `${givenName} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
    givenName,
    phoneNumbers: index % 10 === 1 ? [mobileNumber, homeNumber] : [mobileNumber],
  };
}

function createFakeContacts({
  permission = 'granted',
  contactCount = 40,
}: FakeContactsOptions = {}): ContactsAdapter {
  let currentPermission: ContactsPermission = 'undetermined';
  let sharedContactCount = LIMITED_ACCESS_INCREMENT;
  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = permission;
      return currentPermission;
    },
    async listContacts() {
      const length =
        currentPermission === 'limited' ? Math.min(sharedContactCount, contactCount) : contactCount;
      return Array.from({ length }, (_value, index) => generateContact(index));
    },
    async extendLimitedAccess() {
      sharedContactCount += LIMITED_ACCESS_INCREMENT;
    },
    async openSettings() {
      currentPermission = 'granted';
    },
  };
}

export const fakeContacts = createFakeContacts(globalThis.fakeContactsOptions);
