import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../features/links/personal-link-screen')).PersonalLinkScreen,
}));
