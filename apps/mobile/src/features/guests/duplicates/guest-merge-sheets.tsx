import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { planMerge } from '@potluck/domain/participant-merge';
import { useState } from 'react';
import { PickerSheet } from '../../../ui/overlay/picker-sheet';
import { sortGuests } from '../guest-list-entries';
import { describeMergeCandidate } from './describe-merge';
import { MergeGuestsSheet } from './merge-guests-sheet';

interface GuestMergeSheetsProps {
  detail: EventDetail;
  participant: Participant;
  isOpen: boolean;
  onClose: () => void;
}

/** A host picks the other row of `participant` and then confirms. `isOpen` controls the picker. */
export function GuestMergeSheets({ detail, participant, isOpen, onClose }: GuestMergeSheetsProps) {
  const [duplicateId, setDuplicateId] = useState<string>();
  const duplicate = detail.participants.find(({ id }) => id === duplicateId);
  const clearSelection = () => setDuplicateId(undefined);

  if (duplicate) {
    return (
      <MergeGuestsSheet
        detail={detail}
        pair={[participant, duplicate]}
        onReject={clearSelection}
        onClose={clearSelection}
      />
    );
  }
  if (!isOpen) return null;
  const candidates = detail.participants.filter((candidate) => planMerge(participant, candidate));
  return (
    <PickerSheet
      title={`Who is the same person as ${getGuestName(participant)}?`}
      searchLabel="Search by name or number"
      options={sortGuests(candidates).map((candidate) => ({
        value: candidate.id,
        label: getGuestName(candidate),
        description: describeMergeCandidate(candidate),
        keywords: [candidate.contactName, candidate.phone].join(' '),
      }))}
      onSelect={setDuplicateId}
      onClose={onClose}
    />
  );
}
