import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../../features/invite/invite-screen')).InviteScreen,
}));
