import type { Feature } from '../../infrastructure/feature';

export const eventsFeature: Feature = {};
