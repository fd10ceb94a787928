export interface ContactPhoneNumber {
  /** As stored in the address book, in any format. */
  number: string;
  /** Such as `mobile` or `home`; may be empty. */
  label: string;
}

export interface DeviceContact {
  id: string;
  fullName: string;
  givenName: string;
  phoneNumbers: ContactPhoneNumber[];
}

/** `limited`: the user shared only some contacts. `unavailable`: the platform has no address book. */
export type ContactsPermission = 'granted' | 'limited' | 'denied' | 'undetermined' | 'unavailable';

export interface ContactsAdapter {
  /** Never shows a prompt. */
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;
  /** Returns the accessible contacts that have a phone number. */
  listContacts(): Promise<DeviceContact[]>;
  /** Lets a user with `limited` permission share more contacts. */
  extendLimitedAccess(): Promise<void>;
  openSettings(): Promise<void>;
}
