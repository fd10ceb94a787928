/** The numbers are in the range that North America reserves for fiction. */
export const DEMO_PEOPLE = {
  alex: { name: 'Alex Rivera', phone: '+12025550100', hasAccount: true },
  noor: { name: 'Noor Haddad', phone: '+12025550101', hasAccount: true },
  sam: { name: 'Sam Ortiz', phone: '+12025550102', hasAccount: true },
  mei: { name: 'Mei Lin', phone: '+12025550103', hasAccount: true },
  jordan: { name: 'Jordan Rivera', phone: '+19195550104', hasAccount: true },
  priya: { name: 'Priya Patel', phone: '+19195550105', hasAccount: true },
  kofi: { name: 'Kofi Mensah', phone: '+19195550106', hasAccount: false },
  elena: { name: 'Elena Rossi', phone: '+19195550107', hasAccount: false },
  ben: { name: 'Ben Cohen', phone: '+19195550108', hasAccount: false },
  iris: { name: 'Iris Novak', phone: '+12025550104', hasAccount: false },
  theo: { name: 'Theo Park', phone: '+12025550105', hasAccount: false },
  hiro: { name: 'Hiro Tanaka', phone: '+19195550111', hasAccount: false },
  june: { name: 'Grandma June', phone: null, hasAccount: false },
} as const;

export type PersonKey = keyof typeof DEMO_PEOPLE;
