import { DEFAULT_GUEST_NAME } from './participant';
import { formatPhoneNumber } from './phone-number';

interface NamedGuest {
  displayName: string;
  contactName?: string | null;
  phone?: string | null;
  hasAccountActed?: boolean;
}

/** Hosts see the name from their own contacts until the guest's account supplies one. */
export function getGuestName({
  displayName,
  contactName,
  phone,
  hasAccountActed,
}: NamedGuest): string {
  if (hasAccountActed) return displayName;
  if (displayName === DEFAULT_GUEST_NAME)
    return contactName ?? (phone ? formatPhoneNumber(phone) : displayName);
  return contactName?.includes(displayName) ? contactName : displayName;
}
