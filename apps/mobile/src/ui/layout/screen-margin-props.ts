/** Phones have no mouse wheel to forward. */
export const SCREEN_MARGIN_PROPS = {};
