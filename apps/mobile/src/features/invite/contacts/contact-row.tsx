import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { memo } from 'react';
import type { DeviceContact } from '../../../device/contacts/contacts-adapter';
import { CheckboxIndicator } from '../../../ui/forms/checkbox';
import { Avatar } from '../../../ui/images/avatar';
import { ListRow } from '../../../ui/layout/list-row';
import { SKIP_REASON_MESSAGES } from '../skip-reason-messages';
import type { InviteeSelection } from '../use-invitee-selection';
import { resolveContactPhones, selectContactPhone } from './contact-phones';

interface ContactRowProps {
  contact: DeviceContact;
  selection: InviteeSelection;
  /** Called in place of selecting a contact that has several numbers. */
  onPhoneChoiceRequest: (contact: DeviceContact) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  selection,
  onPhoneChoiceRequest,
}: ContactRowProps) {
  const { phoneOptions, skipReason } = resolveContactPhones(contact, selection);
  const phones = phoneOptions.map(({ phone }) => phone);
  const selectedPhone = phones.find((phone) => selection.invitees.some(({ key }) => key === phone));
  const displayedPhone = selectedPhone ?? (phones.length === 1 ? phones[0] : undefined);
  const phoneText = displayedPhone
    ? formatPhoneNumber(displayedPhone, selection.defaultRegion)
    : `${phones.length} numbers`;
  const isChecked = selectedPhone !== undefined || skipReason === 'alreadyInvited';

  function toggleContact() {
    if (selectedPhone) selection.removeInvitee(selectedPhone);
    else if (displayedPhone) selectContactPhone(selection, contact, displayedPhone);
    else onPhoneChoiceRequest(contact);
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      isDisabled={skipReason !== undefined}
      title={contact.fullName || 'No name'}
      subtitle={skipReason ? SKIP_REASON_MESSAGES[skipReason] : phoneText}
      leading={<Avatar name={contact.fullName} />}
      trailing={<CheckboxIndicator isChecked={isChecked} />}
      onPress={toggleContact}
    />
  );
});
