import { AVATAR_COLORS } from './tokens';

/** Returns the same fill for one `name` in the app and on the pages. */
export function getAvatarColor(name: string): string {
  let hash = 0;
  for (const character of name) hash = (hash * 31 + (character.codePointAt(0) ?? 0)) % 9973;
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

/** Returns the first letter or digit of `name` in upper case, else its first code point. */
export function getAvatarInitial(name: string): string {
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0] ?? Array.from(name.trim())[0] ?? '';
  return initial.toUpperCase();
}
