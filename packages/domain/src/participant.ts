export const PARTICIPANT_ROLES = ['host', 'cohost', 'guest'] as const;
export type ParticipantRole = (typeof PARTICIPANT_ROLES)[number];

/** The values that a participant can choose; `pending` is only an initial state. */
export const RSVP_CHOICES = ['going', 'maybe', 'declined'] as const;
export type RsvpChoice = (typeof RSVP_CHOICES)[number];
export type Rsvp = RsvpChoice | 'pending';

/**
 * Outcome of the latest notice to a participant. Push and SMS both give `sent`, so that a host
 * cannot learn whether a number has an account.
 */
export type DeliveryStatus = 'none' | 'queued' | 'sent' | 'failed' | 'optedOut' | 'limitReached';

export const DEFAULT_GUEST_NAME = 'Guest';
/** Shown for a participant whose account was deleted. */
export const FORMER_MEMBER_NAME = 'Former member';
