import type { Feature } from '../../infrastructure/feature';

export const profileFeature: Feature = {};
