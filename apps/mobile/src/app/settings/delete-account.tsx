import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../features/settings/delete-account-screen')).DeleteAccountScreen,
}));
