import type { EventDetail } from '@potluck/contract/event-detail';
import {
  classifyGuestRows,
  type InviteeDraft,
} from '@potluck/domain/guest-list/classify-guest-rows';
import type { GuestListRow } from '@potluck/domain/guest-list/guest-list-row';
import { getPhoneRegion } from '@potluck/domain/phone-number';
import { useEffect, useMemo, useState } from 'react';
import { useDraftStorage } from '../session/writes/use-draft-storage';
import { useProfile } from '../session/reads/use-profile';

export type InviteeSelection = ReturnType<typeof useInviteeSelection>;

/** The guests that the host has chosen. They stay on the device, as a draft, until they are sent. */
export function useInviteeSelection({ event, participants }: EventDetail) {
  const draftStorage = useDraftStorage<InviteeDraft[]>(`invitees:${event.id}`);
  const [invitees, setInvitees] = useState<InviteeDraft[]>([]);
  const ownPhone = useProfile()?.phone;
  const defaultRegion = useMemo(() => ownPhone && getPhoneRegion(ownPhone), [ownPhone]);
  const invitedPhones = useMemo(
    () => new Set(participants.map(({ phone }) => phone)),
    [participants],
  );

  useEffect(() => {
    void draftStorage.loadDraft().then((draft) => {
      if (draft)
        setInvitees((currentInvitees) => (currentInvitees.length > 0 ? currentInvitees : draft));
    });
  }, [draftStorage]);

  function replaceInvitees(nextInvitees: InviteeDraft[]) {
    setInvitees(nextInvitees);
    void (nextInvitees.length > 0
      ? draftStorage.saveDraft(nextInvitees)
      : draftStorage.clearDraft());
  }

  return {
    invitees,
    ownPhone,
    defaultRegion,
    invitedPhones,
    /** Selects the valid, new rows and returns the others. */
    addRows(rows: GuestListRow[]) {
      const result = classifyGuestRows(rows, {
        defaultRegion,
        ownPhone,
        participants,
        selectedInvitees: invitees,
      });
      replaceInvitees([...invitees, ...result.invitees]);
      return result.skippedRows;
    },
    renameInvitee: (key: string, displayName: string) =>
      replaceInvitees(
        invitees.map((invitee) => (invitee.key === key ? { ...invitee, displayName } : invitee)),
      ),
    removeInvitee: (key: string) =>
      replaceInvitees(invitees.filter((invitee) => invitee.key !== key)),
    clearInvitees: () => replaceInvitees([]),
  };
}
