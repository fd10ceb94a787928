import { MAX_TEXT_LENGTH } from '../limits';

export interface GuestName {
  /** The name in the host's address book or list. Only hosts see it. */
  contactName: string;
  givenName?: string;
}

export function truncateName(name: string, maxLength: number): string {
  return Array.from(name.trim()).slice(0, maxLength).join('').trim();
}

/** The name that other guests see unless the host edits it. It is empty for a nameless number. */
export function getDefaultDisplayName({ contactName, givenName }: GuestName): string {
  return truncateName(givenName || contactName, MAX_TEXT_LENGTH.displayName);
}
