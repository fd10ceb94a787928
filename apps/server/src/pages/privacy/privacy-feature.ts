import type { Feature } from '../../infrastructure/feature';

export const privacyFeature: Feature = {};
