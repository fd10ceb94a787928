import {
  createSearchMatcher,
  extractDigits,
  normalizeSearchText,
} from '@potluck/domain/search-text';
import type { DeviceContact } from '../../../device/contacts/contacts-adapter';

export interface IndexedContact extends DeviceContact {
  /** The normalized name, then the digits of each number. */
  searchText: string;
}

/** Sorts by name, nameless contacts last. Numbers are parsed only when their row is shown. */
export function buildContactIndex(contacts: DeviceContact[]): IndexedContact[] {
  return contacts
    .map((contact) => ({
      ...contact,
      searchText: [
        normalizeSearchText(contact.fullName) || '\uFFFF',
        ...contact.phoneNumbers.map(({ number }) => extractDigits(number)),
      ].join(' '),
    }))
    .sort(
      (left, right) =>
        Number(left.searchText > right.searchText) - Number(left.searchText < right.searchText),
    );
}

export function searchContacts(contacts: IndexedContact[], query: string): IndexedContact[] {
  const isMatch = createSearchMatcher(query);
  return contacts.filter(({ searchText }) => isMatch(searchText));
}
