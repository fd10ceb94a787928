import path from 'node:path';
import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

const APP_DIRECTORY = '../../apps/mobile';

/** The app's own configuration, with its asset paths made relative to this project. */
export default function loadAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: appConfig } = getConfig(path.join(projectRoot, APP_DIRECTORY), {
    isPublicConfig: true,
    skipPlugins: true,
  });
  return JSON.parse(
    JSON.stringify(appConfig).replaceAll('"./assets/', `"${APP_DIRECTORY}/assets/`),
  );
}
