import { findChromiumPath } from './find-chromium-path';

const DISABLED_CHROMIUM_FEATURES = [
  // Each context would load the address bar's popups, which takes as much CPU as loading the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last `--disable-features`, so these repeat Playwright's defaults.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function getChromiumOptions() {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
    ],
  };
}
