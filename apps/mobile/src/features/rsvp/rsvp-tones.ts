import type { Rsvp } from '@potluck/domain/participant';
import type { Tone } from '../../ui/tone';

export const RSVP_TONES: Record<Rsvp, Tone> = {
  going: 'success',
  maybe: 'warning',
  pending: 'neutral',
  declined: 'neutral',
};
