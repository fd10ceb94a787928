// The parts of sign-in that need libphonenumber-js, the country names or react-hook-form. They are
// in the deferred chunk, which a browser fetches while the user types the number.
export { normalizePhoneNumber } from '@potluck/domain/phone-number';
export { parsePartialPhoneNumber } from '@potluck/domain/phone-regions';
export { CodeStep } from './code-step';
export { getDeviceRegion } from './countries';
export { CountryPicker } from './country-picker';
