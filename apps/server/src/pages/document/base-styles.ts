import {
  DARK_COLORS,
  FONT_SIZES,
  LIGHT_COLORS,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  RADII,
  type ColorPalette,
} from '@potluck/theme/tokens';

function convertToRem(fontSize: number): string {
  return `${fontSize / FONT_SIZES.body}rem`;
}

function declareColorProperties(palette: ColorPalette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

/** Colours as custom properties, text elements, `.content`, `.card`, `.muted` and buttons. */
export const BASE_CSS = `
  :root { color-scheme: light dark; ${declareColorProperties(LIGHT_COLORS)} }
  @media screen and (prefers-color-scheme: dark) { :root { ${declareColorProperties(DARK_COLORS)} } }
  * { box-sizing: border-box; margin: 0; min-width: 0 }
  body {
    max-width: ${MAX_CONTENT_WIDTH}px; margin: auto; background: var(--background); color: var(--text);
    font: 1rem/1.4 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Arial, sans-serif;
    overflow-wrap: anywhere
  }
  h1, h2, h3 { font: 600 ${convertToRem(FONT_SIZES.heading)}/1.2 ui-serif, Georgia, serif }
  h1 { font-size: ${convertToRem(FONT_SIZES.display)} }
  h2 { font-size: ${convertToRem(FONT_SIZES.title)} }
  a { color: var(--accent) }
  :focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
  .content, .card { display: grid; gap: 16px; padding: 16px }
  .card { gap: 12px; background: var(--surface); border: 1px solid var(--border); border-radius: ${RADII.card}px }
  .muted { color: var(--textMuted); font-size: .875rem }
  button, .button {
    display: inline-flex; align-items: center; justify-content: center; gap: 8px; flex: none;
    min-height: ${MIN_TOUCH_TARGET}px; padding: 0 16px; border: 1px solid var(--border);
    border-radius: ${RADII.pill}px; background: var(--surface); color: inherit; font: inherit;
    font-weight: 600; text-decoration: none; cursor: pointer
  }
  button:active, .button:active, summary:active { opacity: .7 }
  .primary { background: var(--accent); border-color: transparent; color: var(--onAccent) }
  .tonal { background: var(--accentSurface); border-color: transparent; color: var(--accent) }
`;
