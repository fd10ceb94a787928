import { useDraftStorage } from '../../session/writes/use-draft-storage';

/** Remembers the event while the picker is open, because Android may end the app meanwhile. */
export function usePickerTargetStorage() {
  return useDraftStorage<{ eventId: string }>('photo-picker');
}
