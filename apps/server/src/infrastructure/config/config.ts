import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { boolean, number, string } from 'yup';
import { readSettings, type Environment } from './settings';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

function isHttpOrigin(text: string | undefined): boolean {
  const url = URL.parse(text ?? '');
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

/** A prefix length of 0 would trust every client. */
function isAddressRange(text: string): boolean {
  const [address = '', prefixLength] = text.split('/');
  if (!isIP(address)) return false;
  return prefixLength === undefined || (Number(prefixLength) > 0 && ipaddr.isValidCIDR(text));
}

function createLimitSetting(defaultValue: number) {
  return number().integer().min(1).default(defaultValue);
}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const settingSchemas = {
  DATABASE_URL: string()
    .required()
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgresql://'),
  DATABASE_POOL_SIZE: number().integer().min(2).default(10),
  DATABASE_STATEMENT_TIMEOUT_MS: number().integer().min(1000).max(3_600_000).default(10_000),
  SESSION_SECRET: string().required().min(32),
  PUBLIC_URL: string()
    .required()
    .test(
      'origin',
      'PUBLIC_URL must be an http or https origin, such as https://potluck.example.com',
      isHttpOrigin,
    ),
  ADDITIONAL_ORIGINS: string()
    .default('')
    .test('origins', 'ADDITIONAL_ORIGINS must list http or https origins', (text) =>
      splitList(text).every(isHttpOrigin),
    ),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: string()
    .default('')
    .test('addresses', 'TRUSTED_PROXIES must list IP addresses or CIDR ranges', (text) =>
      splitList(text).every(isAddressRange),
    ),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
  SUPPORT_EMAIL: string().required().email(),
  SMS_ALLOWED_REGIONS: string()
    .required()
    .uppercase()
    .matches(
      /^(\*|([A-Z]{2}[\s,]+)*[A-Z]{2},?)$/,
      'SMS_ALLOWED_REGIONS must be * or region codes such as US,CA',
    ),
  IOS_APP_ID: string().matches(
    /^[A-Z0-9]{10}\.[\w.-]+$/,
    'IOS_APP_ID must be <team id>.<bundle identifier>',
  ),
  ANDROID_PACKAGE_NAME: string(),
  ANDROID_CERTIFICATE_FINGERPRINTS: string()
    .uppercase()
    .default('')
    .test(
      'fingerprints',
      'ANDROID_CERTIFICATE_FINGERPRINTS must list SHA-256 fingerprints',
      (text) =>
        splitList(text).every((fingerprint) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(fingerprint)),
    ),
  LOAD_SHEDDING: boolean().default(true),
  RUN_JOBS: boolean().default(true),
  MAX_REQUESTS_PER_IP_PER_HOUR: createLimitSetting(200),
  MAX_REQUESTS_PER_IP_PER_DAY: createLimitSetting(500),
  MAX_NEW_NUMBER_CODES_PER_DAY: createLimitSetting(5000),
  MAX_EVENT_SMS_PER_HOST_PER_DAY: createLimitSetting(500),
  MAX_EVENT_SMS_PER_NUMBER_PER_DAY: createLimitSetting(10),
  MAX_EVENT_SMS_PER_DAY: createLimitSetting(10_000),
  MAX_WRITES_PER_MINUTE: createLimitSetting(600),
};

/** Settings of the server itself. Each adapter reads its own. */
export function readConfig(environment: Environment, webDirectory?: string) {
  const settings = readSettings(environment, settingSchemas);
  const publicUrl = new URL(settings.PUBLIC_URL).origin;
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    statementTimeoutMs: settings.DATABASE_STATEMENT_TIMEOUT_MS,
    sessionSecret: settings.SESSION_SECRET,
    /** An origin, without a trailing slash. */
    publicUrl,
    isHttps: publicUrl.startsWith('https:'),
    /** Origins whose pages may use cookie credentials. */
    allowedOrigins: [
      publicUrl,
      ...splitList(settings.ADDITIONAL_ORIGINS).map((url) => new URL(url).origin),
    ],
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: splitList(settings.TRUSTED_PROXIES),
    logLevel: settings.LOG_LEVEL,
    supportEmail: settings.SUPPORT_EMAIL,
    smsAllowedRegions: splitList(settings.SMS_ALLOWED_REGIONS),
    isLoadSheddingEnabled: settings.LOAD_SHEDDING,
    shouldRunJobs: settings.RUN_JOBS,
    /** The browser build; without it the server has only the API and the pages. */
    webDirectory,
    appLinks: {
      iosAppId: settings.IOS_APP_ID,
      androidPackageName: settings.ANDROID_PACKAGE_NAME,
      androidCertificateFingerprints: splitList(settings.ANDROID_CERTIFICATE_FINGERPRINTS),
    },
    limits: {
      /** Code requests and group-link joins are counted separately against these two. */
      requestsPerIpPerHour: settings.MAX_REQUESTS_PER_IP_PER_HOUR,
      requestsPerIpPerDay: settings.MAX_REQUESTS_PER_IP_PER_DAY,
      newNumberCodesPerDay: settings.MAX_NEW_NUMBER_CODES_PER_DAY,
      eventSmsPerHostPerDay: settings.MAX_EVENT_SMS_PER_HOST_PER_DAY,
      eventSmsPerNumberPerDay: settings.MAX_EVENT_SMS_PER_NUMBER_PER_DAY,
      eventSmsPerDay: settings.MAX_EVENT_SMS_PER_DAY,
      writesPerMinute: settings.MAX_WRITES_PER_MINUTE,
    },
  };
}

export type Config = ReturnType<typeof readConfig>;

export function isSmsRegionAllowed(
  { smsAllowedRegions }: Config,
  region: string | undefined,
): boolean {
  return smsAllowedRegions.some(
    (allowedRegion) => allowedRegion === '*' || allowedRegion === region,
  );
}
