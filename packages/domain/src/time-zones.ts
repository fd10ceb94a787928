import { getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';

interface TimeZoneOption {
  value: string;
  /** The city. */
  label: string;
  /** The common name and the country. */
  description: string;
  /** The other countries that use the zone. */
  keywords: string;
}

const CITY_ZONE_PATTERN = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;
// Links such as `Australia/NSW` and `Australia/West` name no city.
const REGION_LINK_PATTERN = /\/([A-Z]+|North|South|West)$/;

const COMMON_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'America/Halifax': 'Atlantic Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'Europe/Paris': 'Central European Time',
};

export function describeTimeZone(timeZone: string): TimeZoneOption {
  const countryCodes = getTimezone(timeZone)?.countries ?? [];
  const [countryName, ...otherNames] = countryCodes.map((code) => getCountry(code).name);
  return {
    value: timeZone,
    label: timeZone.replace(/.*\//, '').replace(/_/g, ' '),
    description: [COMMON_NAMES[timeZone], countryName].filter(Boolean).join(' · '),
    keywords: otherNames.join(' '),
  };
}

/** Lists `preferredZones` first, then the zones with a common name, then every city. */
export function listTimeZones(preferredZones: string[]): TimeZoneOption[] {
  // The time zone database keeps cities such as Amsterdam only as links to another zone.
  const cityZones = Object.keys(getAllTimezones({ deprecated: true })).filter(
    (timeZone) => CITY_ZONE_PATTERN.test(timeZone) && !REGION_LINK_PATTERN.test(timeZone),
  );
  const leadingZones = new Set([...preferredZones, ...Object.keys(COMMON_NAMES)]);
  const otherOptions = cityZones
    .filter((timeZone) => !leadingZones.has(timeZone))
    .map(describeTimeZone)
    .sort((first, second) => (first.label < second.label ? -1 : 1))
    .filter(({ label }, index, options) => label !== options[index - 1]?.label);
  return [...Array.from(leadingZones, describeTimeZone), ...otherOptions];
}
