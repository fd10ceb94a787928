import type { Feature } from '../../infrastructure/feature';

export const itemsFeature: Feature = {};
