import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../features/auth/sign-in-screen')).SignInScreen,
}));
