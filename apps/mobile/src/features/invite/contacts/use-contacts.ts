import { useCallback, useEffect, useState } from 'react';
import { subscribeToForeground } from '../../../device/connectivity/subscribe-to-foreground';
import type {
  ContactsAdapter,
  ContactsPermission,
} from '../../../device/contacts/contacts-adapter';
import { useDeviceAdapters } from '../../../device/device-adapters';
import { buildContactIndex, type IndexedContact } from './contact-index';

export type ContactsStatus = ContactsPermission | 'loading' | 'failed';

interface ContactsState {
  status: ContactsStatus;
  contacts: IndexedContact[];
}

async function loadContacts(adapter: ContactsAdapter): Promise<ContactsState> {
  try {
    const storedPermission = await adapter.getPermission();
    const status =
      storedPermission === 'undetermined' ? await adapter.requestPermission() : storedPermission;
    const hasAccess = status === 'granted' || status === 'limited';
    return { status, contacts: hasAccess ? buildContactIndex(await adapter.listContacts()) : [] };
  } catch {
    return { status: 'failed', contacts: [] };
  }
}

/** Asks for permission and reads the address book, which stays out of the persisted query cache. */
export function useContacts() {
  const adapter = useDeviceAdapters().contacts;
  const [state, setState] = useState<ContactsState>({ status: 'loading', contacts: [] });
  const reloadContacts = useCallback(() => void loadContacts(adapter).then(setState), [adapter]);

  useEffect(() => {
    reloadContacts();
    // The user may have changed the permission in the system settings.
    return subscribeToForeground(reloadContacts);
  }, [reloadContacts]);

  return { ...state, reloadContacts };
}
