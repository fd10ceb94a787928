import type { EventFormValues } from './event-form-schema';

export const NEW_EVENT_DRAFT_NAME = 'event';

export interface EventDraft {
  /** Becomes the event's id, so a repeated save creates one event. */
  localId: string;
  /** Only what the user changed, so a draft of an edit does not undo a co-host's later changes. */
  values: Partial<EventFormValues>;
  stepIndex: number;
  savedAt: string;
  /** Stays true when the app ends while the form is on screen. */
  isOpen: boolean;
  /** A save was sent and may have taken effect. */
  wasSubmitted: boolean;
}
