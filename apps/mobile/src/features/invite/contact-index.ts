import { normalizeSearchText } from '@potluck/domain/search-text';
import type { DeviceContact } from '../../device/contacts/contacts-adapter';

const PHONE_QUERY_PATTERN = /^[\s()+.-]*\d[\d\s()+.-]*$/;

export interface IndexedContact extends DeviceContact {
  /** The normalized name, then the digits of each number. */
  searchText: string;
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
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

/** Matches every word of a name in any order, or the digits of a number in any format. */
export function searchContacts(contacts: IndexedContact[], query: string): IndexedContact[] {
  const terms = PHONE_QUERY_PATTERN.test(query)
    ? [extractDigits(query)]
    : normalizeSearchText(query).split(' ');
  return contacts.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}
