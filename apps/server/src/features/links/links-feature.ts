import type { Feature } from '../../infrastructure/feature';

export const linksFeature: Feature = {};
