import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../../../features/guests/guests-screen')).GuestsScreen,
}));
