import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../../../features/items/items-screen')).ItemsScreen,
}));
