import type { Feature } from '../../infrastructure/feature';

export const exportsFeature: Feature = {};
