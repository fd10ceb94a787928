export const COVER_THEMES = [
  'harvest',
  'citrus',
  'gingham',
  'stringLights',
  'birthday',
  'barbecue',
  'winter',
  'brunch',
  'plain',
] as const;
export type CoverTheme = (typeof COVER_THEMES)[number];

export const COVER_THEME_LABELS: Record<CoverTheme, string> = {
  harvest: 'Harvest',
  citrus: 'Citrus',
  gingham: 'Gingham',
  stringLights: 'String lights',
  birthday: 'Birthday',
  barbecue: 'Barbecue',
  winter: 'Winter',
  brunch: 'Brunch',
  plain: 'Plain',
};

// The first match wins, so an occasion precedes a meal: "Birthday dinner" is a birthday.
const NAME_PATTERNS: [CoverTheme, RegExp][] = [
  ['plain', /\b(funeral|wake|shiva|memorial(?! day)|in memory)\b/],
  ['birthday', /\b(birthday|b-?day|turn(s|ing) \d+|baby shower|graduation|quincea)/],
  ['harvest', /giving\b|\b(harvest|autumn|fall|pumpkin|halloween|sukkot|oktoberfest)\b/],
  ['winter', /\b(christmas|xmas|winter|holiday|c?hanukk?ah?|kwanzaa|santa|snow|cookie|ski\b)/],
  [
    'barbecue',
    /\b(bbq|barbe[cq]ue|grill|cook-?out|braai|asado|burger|tailgate|(memorial|labou?r) day|of july)/,
  ],
  ['brunch', /\b(brunch|breakfast|pancake|waffle|coffee|tea\b|easter\b|morning|book club)/],
  ['gingham', /\b(picnic|pot ?luck|pies?\b|bake|park\b|reunion)/],
  ['citrus', /\b(summer|spring|garden|pool|beach|dinner|supper|lunch|taco|fiesta|lemon)/],
  [
    'stringLights',
    /\b(new year|nye\b|rooftop|drinks|cocktail|wine|beer|happy hour|night|party|housewarming|wedding|engagement|anniversary|diwali|eid\b|iftar)/,
  ],
];

/** Returns the theme that suits `eventName`. */
export function suggestCoverTheme(eventName: string): CoverTheme {
  const normalizedName = eventName.toLowerCase();
  return NAME_PATTERNS.find(([, pattern]) => pattern.test(normalizedName))?.[0] ?? 'plain';
}
