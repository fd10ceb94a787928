import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../../../features/event-detail/event-tabs-layout')).EventTabsLayout,
}));
