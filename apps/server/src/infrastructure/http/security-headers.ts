import helmet from 'helmet';
import type { Config } from '../config/config';

export function createSecurityHeaderMiddleware({ isHttps }: Config) {
  return helmet({
    // A route that responds with HTML replaces this policy with its own.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // With `no-referrer`, a form would send `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: isHttps,
    // Only retired browsers and plug-ins read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}
