import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../../features/event-form/event-form-screens')).EditEventScreen,
}));
