import type { Feature } from '../../infrastructure/feature';

export const rsvpFeature: Feature = {};
