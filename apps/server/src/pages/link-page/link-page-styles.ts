import {
  AVATAR_COLORS,
  AVATAR_TEXT_COLOR,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  RADII,
} from '@potluck/theme/tokens';
import { BASE_CSS } from '../document/base-styles';
import { createStyleSheet } from '../document/inline-source';

const LAYOUT_CSS = `
  [id] { scroll-margin: 64px }
  .cover svg { display: block; width: 100%; height: min(51vw, 24vh) }
  @media (min-width: ${MAX_CONTENT_WIDTH}px) {
    .cover { margin: 24px 16px 0; border-radius: ${RADII.card}px; overflow: hidden }
  }
  .icon { width: 20px; height: 20px; flex: none; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
  header, section, form, .fields { display: grid; gap: 12px }
  h2 { font: inherit; font-weight: 600 }
  .card h2 { font: 600 1.25rem/1.2 ui-serif, Georgia, serif }
  b { font-weight: 600 }
  header, footer { text-wrap: pretty }
  header b span { display: inline-block }
  .row { display: flex; align-items: center; gap: 12px }
  .row > div, .row > span { flex: 1 }
  .row > form { flex: none }
  .links { display: flex; flex-wrap: wrap; gap: 0 16px; font-size: .875rem }
  .links a { padding: 12px 0; margin: -10px 0 }
  .columns { display: flex; flex-wrap: wrap; gap: 8px }
  .columns > * { flex: 1; min-width: max-content; padding: 0 6px }
  .description { white-space: pre-wrap }
  .list { gap: 0; padding: 0 }
  .list:empty { display: none }
  .list > :not(details), .list summary { padding: 12px 16px }
  .list > * + * { border-top: 1px solid var(--border) }
  .list details > :not(summary) { margin: 0 16px 16px }
  .list .row button, .list .row .button { font-size: .875rem }
  summary { display: flex; align-items: center; gap: 8px; min-height: ${MIN_TOUCH_TARGET}px; cursor: pointer }
  summary::-webkit-details-marker { display: none }
  summary .muted { display: block }
  summary::after { content: ''; flex: none; margin: 0 4px 4px auto; padding: 3px; border: solid var(--textMuted); border-width: 0 2px 2px 0; rotate: 45deg }
  [open] > summary::after { rotate: 225deg; margin-bottom: -4px }
  .rsvp summary { margin: -8px 0 }
  .rsvp details p { margin-top: 8px; font-size: .875rem }
  footer { display: grid; gap: 16px; justify-items: center; padding: 16px 0; text-align: center }
`;

// Without the first rule, Chromium lays out each closed form in a pass of its own before painting.
const FORM_CSS = `
  [hidden], details:not([open]) > form { display: none }
  fieldset { display: grid; grid-template-columns: 1fr 1fr; gap: 8px 12px; padding: 0; border: 0 }
  label, legend { display: grid; gap: 4px; padding: 0; font-size: .875rem; font-weight: 600 }
  legend { margin-bottom: 4px }
  legend ~ label { font-weight: 400 }
  input, select {
    width: 100%; height: ${MIN_TOUCH_TARGET}px; padding: 0 12px; border: 1px solid var(--borderStrong); border-radius: ${RADII.medium}px;
    background: var(--surface); color: inherit; font-family: inherit; font-size: 1rem
  }
  .checkbox { display: flex; align-items: center; gap: 12px; min-height: ${MIN_TOUCH_TARGET}px; font: inherit }
  .checkbox input { width: 24px; height: 24px; flex: none; accent-color: var(--accent) }
`;

const STATUS_CSS = `
  .notice { padding: 12px; border-radius: ${RADII.medium}px; font-size: .875rem }
  .notice.row { padding: 0 0 0 12px; min-height: ${MIN_TOUCH_TARGET}px }
  .notice.row span { padding: 8px 0 }
  .notice.row button { border: 0; background: none }
  .badge { display: inline-block; margin: 4px 4px 0 0; padding: 3px 10px; border-radius: ${RADII.medium}px; background: var(--surfaceMuted); font-size: .75rem; font-weight: 600 }
  ${['success', 'warning', 'danger'].map((tone) => `.${tone} { background: var(--${tone}Surface); color: var(--${tone}) }`).join('')}
  [aria-pressed=true] { border: 2px solid }
  .avatars { display: flex; flex: none; gap: 2px }
  .avatars b { width: 26px; border-radius: 50%; color: ${AVATAR_TEXT_COLOR}; font-size: 12px; line-height: 26px; text-align: center }
  ${AVATAR_COLORS.map((color) => `[data-color="${color}"] { background: ${color} }`).join('')}
  .coverage { display: grid; grid-template-columns: auto 1fr auto; align-items: center; gap: 8px 16px }
  .coverage .muted { text-align: right }
  .coverage svg { width: 100%; height: 8px; border-radius: 4px; background: var(--border); fill: currentColor }
`;

export const LINK_PAGE_STYLE_SHEET = createStyleSheet(BASE_CSS, LAYOUT_CSS, FORM_CSS, STATUS_CSS);
