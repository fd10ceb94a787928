import { MAX_TEXT_LENGTH } from '../limits';
import { normalizePhoneNumber, type InvalidPhoneReason } from '../phone-number';
import { truncateText } from '../truncate-text';
import type { GuestListRow } from './guest-list-row';
import { inferGivenName } from './guest-name';

export type SkipReason =
  | InvalidPhoneReason
  | 'scientificNotation'
  | 'ambiguousCountry'
  | 'heading'
  | 'ownNumber'
  | 'alreadyInvited'
  | 'duplicateNumber'
  | 'duplicateName';

/** A guest whom the host has selected but not yet invited. */
export interface InviteeDraft {
  /** The number, or the lower-case name of a guest without one. */
  key: string;
  phone: string | null;
  contactName: string;
  displayName: string;
}

export interface SkippedRow extends GuestListRow {
  skipReason: SkipReason;
}

export interface GuestListContext {
  defaultRegion: string | undefined;
  ownPhone: string | undefined;
  participants: readonly {
    phone?: string | null;
    contactName?: string | null;
    displayName: string;
  }[];
  selectedInvitees: readonly InviteeDraft[];
}

export function createInviteeDraft(
  { contactName, givenName }: Pick<GuestListRow, 'contactName' | 'givenName'>,
  phone: string | null,
): InviteeDraft {
  const displayName = givenName || (phone ? inferGivenName(contactName) : contactName);
  return {
    key: phone ?? contactName.toLowerCase(),
    phone,
    contactName: truncateText(contactName, MAX_TEXT_LENGTH.contactName),
    displayName: truncateText(displayName, MAX_TEXT_LENGTH.displayName),
  };
}

/** Every row ends up either as an invitee or as a skipped row with its reason. */
export function classifyGuestRows(
  rows: readonly GuestListRow[],
  { defaultRegion, ownPhone, participants, selectedInvitees }: GuestListContext,
): { invitees: InviteeDraft[]; skippedRows: SkippedRow[] } {
  const invitedPhones = new Set(participants.map(({ phone }) => phone));
  const invitedNames = new Set(
    participants.map(({ contactName, displayName }) => (contactName ?? displayName).toLowerCase()),
  );
  const selectedKeys = new Set(selectedInvitees.map(({ key }) => key));

  function classifyRow(row: GuestListRow): InviteeDraft | SkipReason {
    if (row.isHeading) return 'heading';
    if (!row.phoneInput && row.contactName) {
      const invitee = createInviteeDraft(row, null);
      return selectedKeys.has(invitee.key) || invitedNames.has(invitee.key)
        ? 'duplicateName'
        : invitee;
    }
    if (/\dE\+?\d/i.test(row.phoneInput)) return 'scientificNotation';
    if (row.hasAmbiguousCountry) return 'ambiguousCountry';
    const result = normalizePhoneNumber(row.phoneInput, defaultRegion);
    if (!result.isValid) return result.reason;
    if (result.phone === ownPhone) return 'ownNumber';
    if (invitedPhones.has(result.phone)) return 'alreadyInvited';
    return selectedKeys.has(result.phone)
      ? 'duplicateNumber'
      : createInviteeDraft(row, result.phone);
  }

  const invitees: InviteeDraft[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    const classification = classifyRow(row);
    if (typeof classification === 'string') {
      skippedRows.push({ ...row, skipReason: classification });
    } else {
      invitees.push(classification);
      selectedKeys.add(classification.key);
    }
  }
  return { invitees, skippedRows };
}
