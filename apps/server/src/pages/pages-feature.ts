import type { Feature } from '../infrastructure/feature';

export const pagesFeature: Feature = {};
