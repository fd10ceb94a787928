import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../features/memories/memories-screen')).MemoriesScreen,
}));
