import type { Feature } from '../../infrastructure/feature';

export const photosFeature: Feature = {};
