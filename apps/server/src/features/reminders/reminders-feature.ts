import type { Feature } from '../../infrastructure/feature';

export const remindersFeature: Feature = {};
