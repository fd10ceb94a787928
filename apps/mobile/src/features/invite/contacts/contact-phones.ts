import type { SkipReason } from '@potluck/domain/guest-list/classify-guest-rows';
import { normalizePhoneNumber } from '@potluck/domain/phone-number';
import type { DeviceContact } from '../../../device/contacts/contacts-adapter';
import type { InviteeSelection } from '../use-invitee-selection';

/** Returns the contact's distinct valid numbers, and why the contact cannot be selected, if so. */
export function resolveContactPhones(
  contact: DeviceContact,
  { defaultRegion, ownPhone, invitedPhones }: InviteeSelection,
) {
  const phoneOptions: { phone: string; label: string }[] = [];
  let refusalReason: SkipReason = 'ownNumber';
  for (const { number, label } of contact.phoneNumbers) {
    const result = normalizePhoneNumber(number, defaultRegion);
    if (!result.isValid) refusalReason = result.reason;
    else if (
      result.phone !== ownPhone &&
      !phoneOptions.some(({ phone }) => phone === result.phone)
    ) {
      phoneOptions.push({ phone: result.phone, label });
    }
  }
  if (phoneOptions.length === 0) return { phoneOptions, skipReason: refusalReason };
  const isInvited = phoneOptions.some(({ phone }) => invitedPhones.has(phone));
  return { phoneOptions, skipReason: isInvited ? ('alreadyInvited' as const) : undefined };
}

export function selectContactPhone(
  selection: InviteeSelection,
  contact: DeviceContact,
  phone: string,
): void {
  selection.addRows([
    { contactName: contact.fullName, givenName: contact.givenName, phoneInput: phone },
  ]);
}
