import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../features/settings/settings-screen')).SettingsScreen,
}));
