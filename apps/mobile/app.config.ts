import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Potluck',
  slug: 'potluck',
  scheme: 'potluck',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { root: 'src/app' }]],
};

export default config;
