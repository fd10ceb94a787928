import type { Feature } from '../../infrastructure/feature';

export const printFeature: Feature = {};
