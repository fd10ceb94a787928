import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../features/moderation/blocked-people-screen')).BlockedPeopleScreen,
}));
