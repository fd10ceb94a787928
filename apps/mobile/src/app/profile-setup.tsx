import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../features/profile/profile-setup-screen')).ProfileSetupScreen,
}));
