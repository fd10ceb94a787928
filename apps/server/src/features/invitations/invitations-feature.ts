import type { Feature } from '../../infrastructure/feature';

export const invitationsFeature: Feature = {};
