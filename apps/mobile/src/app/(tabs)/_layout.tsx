import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../features/navigation/main-tabs')).MainTabs,
}));
